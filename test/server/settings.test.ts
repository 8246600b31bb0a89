import { readSettings } from '@server/settings';

it('stays on loopback and trusts no proxy when nothing is set', () => {
  expect(readSettings({ PORT: '', TRUST_PROXY: '' })).toEqual({
    host: '127.0.0.1',
    port: 4000,
    rateLimit: 6000,
    streamLimit: 1000,
    trustProxy: false,
  });
});

it('reads each variable', () => {
  const environment = {
    HOST: '::',
    PORT: '0',
    RATE_LIMIT: '90',
    STREAM_LIMIT: '5',
    TRUST_PROXY: 'true',
  };
  expect(readSettings(environment)).toEqual({
    host: '::',
    port: 0,
    rateLimit: 90,
    streamLimit: 5,
    trustProxy: true,
  });
});

it.each([
  ['false', false],
  ['0', false],
  ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
])('reads TRUST_PROXY=%s', (TRUST_PROXY, expected) => {
  expect(readSettings({ TRUST_PROXY }).trustProxy).toEqual(expected);
});

it.each([
  ['PORT', '70000', 'PORT must be a whole number from 0 to 65535.'],
  ['RATE_LIMIT', '0', 'RATE_LIMIT must be a whole number from 1'],
  ['RATE_LIMIT', '6,000', 'RATE_LIMIT must be a whole number from 1'],
  ['STREAM_LIMIT', '0', 'STREAM_LIMIT must be a whole number from 1'],
  ['TRUST_PROXY', 'nginx', 'TRUST_PROXY must be true, false, or'],
])('refuses %s=%s', (name, value, message) => {
  expect(() => readSettings({ [name]: value })).toThrow(message);
});
