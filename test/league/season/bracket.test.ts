import { buildBracket } from '@league/season/bracket';
import { aFinalGame, aGame, aLiveGame, BOS, DEN, LAL, NYK } from '@test/fixtures/model';

const WEST_TEAMS = { awayTeamId: LAL, homeTeamId: DEN };

describe('series', () => {
  it.each([
    [42600101, 'East', [1, 8]],
    [42600131, 'East', [4, 5]],
    [42600141, 'West', [1, 8]],
    [42600161, 'West', [3, 6]],
  ])('reads game %i as %s, with the seeds %j', (id, conference, seeds) => {
    expect(buildBracket([aGame({ id })]).series).toMatchObject([
      { round: 1, conference, teams: seeds.map((seed) => ({ seed })) },
    ]);
  });

  it.each([1, 2, 5, 7])('takes the home team of game %i for the higher seed', (gameNumber) => {
    const { series } = buildBracket([aGame({ id: 42600100 + gameNumber })]);
    expect(series[0].teams[0]).toMatchObject({ teamId: NYK, seed: 1 });
  });

  it.each([3, 4, 6])('takes the away team of game %i for the higher seed', (gameNumber) => {
    const { series } = buildBracket([aGame({ id: 42600100 + gameNumber })]);
    expect(series[0].teams[0]).toMatchObject({ teamId: BOS, seed: 1 });
  });

  it('counts only Finals as wins', () => {
    const { series } = buildBracket([aFinalGame({ id: 42600101 }), aLiveGame({ id: 42600102 })]);
    expect(series[0].teams).toMatchObject([
      { teamId: NYK, wins: 0 },
      { teamId: BOS, wins: 1 },
    ]);
  });

  it('sorts by game id', () => {
    const { series } = buildBracket([42600201, 42600102, 42600101].map((id) => aGame({ id })));
    expect(series).toMatchObject([
      { id: 4260010, games: [{ id: 42600101 }, { id: 42600102 }] },
      { id: 4260020, games: [{ id: 42600201 }] },
    ]);
  });

  it('seeds a later round only from the stored first-round games', () => {
    const games = [aGame({ id: 42600121 }), aGame({ id: 42600401, homeTeamId: DEN })];
    expect(buildBracket(games).series[1].teams).toEqual([
      { teamId: DEN, wins: 0 },
      { teamId: BOS, seed: 6, wins: 0 },
    ]);
  });

  it('gives round 4 no conference', () => {
    const { series } = buildBracket([aGame({ id: 42600401 })]);
    expect(series).toMatchObject([{ round: 4, conference: undefined }]);
  });
});

describe('playIn', () => {
  it('seeds the last game from the first two', () => {
    const { playIn } = buildBracket([
      aFinalGame({ id: 52600101 }),
      aFinalGame({ id: 52600111, ...WEST_TEAMS }),
      aGame({ id: 52600201, awayTeamId: LAL }),
    ]);
    expect(playIn[2].teams).toEqual([
      { teamId: NYK, seed: 7 },
      { teamId: LAL, seed: 10 },
    ]);
  });

  it('leaves the last game unseeded without the first two', () => {
    const { playIn } = buildBracket([aGame({ id: 52600211, ...WEST_TEAMS })]);
    expect(playIn[0].teams).toEqual([{ teamId: DEN }, { teamId: LAL }]);
  });
});

it.each([
  ['a regular-season game', 22600101],
  ['a playoff game from before the numbering', 49600088],
  ['a game 8', 42600108],
  ['a series that its round lacks', 42600271],
  ['an unknown play-in serial', 52600141],
  ['the play-in of 2019-20', 51900111],
])('omits %s', (_description, id) => {
  expect(buildBracket([aGame({ id })])).toEqual({ playIn: [], series: [] });
});
