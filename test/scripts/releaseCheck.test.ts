import { assertReleaseOnly } from '@scripts/releaseCheck';

const APP = ['/index.ts', '/src/startApp.tsx', '/node_modules/some-library/dev/index.js'];

test("passes the app's own sources and its libraries", () => {
  expect(() => assertReleaseOnly(APP)).not.toThrow();
});

test.each(['/dev/push/localGateway.ts', '/test/standIns/FixedLeague.ts'])(
  'names a stray %s',
  (stray) => {
    expect(() => assertReleaseOnly([...APP, stray])).toThrow(stray);
  },
);

test('refuses a source map whose paths it cannot place', () => {
  expect(() => assertReleaseOnly(['index.js'])).toThrow('proves nothing');
});
