import { gameInfoFields, readGameInfo } from '@server/feed/gameInfo';

const parseInfo = (game: object) => readGameInfo(gameInfoFields.parse(game));

const createChannels = (...names: string[]) =>
  names.map((broadcasterDisplay) => ({ broadcasterMedia: 'tv', broadcasterDisplay }));

describe('broadcaster', () => {
  it.each(['nationalTvBroadcasters', 'nationalBroadcasters'])('is read from %s', (key) => {
    const broadcasters = { [key]: createChannels('NBC', 'Disney+') };
    expect(parseInfo({ broadcasters }).broadcaster).toBe('NBC, Disney+');
  });

  it('names each channel of a simulcast once', () => {
    const broadcasters = { nationalTvBroadcasters: createChannels('ABC/ESPN', 'ESPN') };
    expect(parseInfo({ broadcasters }).broadcaster).toBe('ABC, ESPN');
  });

  it.each([
    ['a placeholder', { nationalTvBroadcasters: createChannels('TBD', '') }],
    ['a link', { nationalTvBroadcasters: createChannels('https://tv/live', 'tv.example') }],
    ['radio', { nationalBroadcasters: [{ broadcasterMedia: 'radio', broadcasterDisplay: 'XM' }] }],
    ['local TV', { homeTvBroadcasters: createChannels('Harbor Sports') }],
    ['a malformed list', { nationalTvBroadcasters: 'ESPN' }],
  ])('is absent for %s', (_, broadcasters) => {
    expect(parseInfo({ broadcasters })).toEqual({});
  });
});

it.each([
  [{ gameSubLabel: 'East Group A' }, 'East Group A'],
  [{ gameSubLabel: 'Acme West Group C' }, 'West Group C'],
  [{ gameSubLabel: 'West Semifinal', seriesText: 'Neutral Site' }, 'Semifinal'],
  [{ seriesText: 'East Quarterfinal' }, 'Quarterfinal'],
  [{ gameLabel: 'Acme Rivals Week', gameSubLabel: 'Acme Berlin Game' }, undefined],
])('reads the Cup stage of %j as %s', (game, expected) => {
  expect(parseInfo(game).cupStage).toBe(expected);
});

it.each([
  [{ arenaName: 'Harbor Hall', arenaCity: '' }, { name: 'Harbor Hall' }],
  [{ arenaName: 'TBD', arenaCity: 'TBD' }, undefined],
])('reads the arena of %j as %j', (game, expected) => {
  expect(parseInfo(game).arena).toStrictEqual(expected);
});
