import { formatGameId } from '@league/gameId';
import { waitUntil } from '@test/support/waitUntil';
import { aServer } from './harness';
import { boxStarring, daysLater, GAME, GAME_ID, rosterRows, starOf, TONIGHT } from './night';

const { personId, firstName, familyName } = starOf(GAME);
const { teamId, teamTricode } = GAME.box.homeTeam;

const rosterWithHigh = (points: number | '') =>
  rosterRows(`${teamTricode},${personId},${firstName},${familyName},7,G,${points}`);

/** The same teams on another night. */
const rematch = (days: number) =>
  daysLater({ ...GAME, box: { ...GAME.box, gameId: formatGameId(GAME_ID + 500 + days) } }, days);

it("lists all of a game's badges with it, and only its milestones with its date", async () => {
  const server = await aServer([boxStarring(GAME, { points: 41, reboundsTotal: 11 })]);
  const holder = {
    playerId: personId,
    playerName: `${firstName} ${familyName}`,
    teamId,
    gameId: GAME_ID,
    earnedAt: expect.any(String),
  };
  const milestone = { ...holder, kind: 'Milestone', stat: 'PTS', label: '41 points' };

  expect((await server.game(GAME_ID)).badges).toEqual([
    { ...holder, kind: 'DoubleDouble', label: 'Double-double' },
    milestone,
  ]);
  expect((await server.games(TONIGHT)).milestones).toEqual([milestone]);
});

it('takes badges away after a correction', async () => {
  const server = await aServer([boxStarring(GAME, { points: 10, assists: 15 })]);
  expect((await server.game(GAME_ID)).badges).toHaveLength(2);
  expect((await server.games(TONIGHT)).milestones).toHaveLength(1);

  await server.load(boxStarring(GAME, { points: 8, assists: 14 }));
  await waitUntil(async () => expect((await server.game(GAME_ID)).badges).toEqual([]));
  expect((await server.games(TONIGHT)).milestones).toEqual([]);
});

it.each([
  ['beats the imported high', [rosterWithHigh(30)], ['Career-high 31 points']],
  ['only equals the imported high', [rosterWithHigh(31)], []],
  ['has no imported high to beat', [rosterWithHigh(''), boxStarring(rematch(-2), {})], []],
  [
    'only equals an earlier stored game',
    [rosterWithHigh(20), boxStarring(rematch(-2), { points: 31 })],
    [],
  ],
  [
    'is beaten by a later game',
    [rosterWithHigh(30), boxStarring(rematch(2), { points: 35 })],
    ['Career-high 31 points'],
  ],
])('judges a career high when a line %s', async (_, history, labels) => {
  const server = await aServer([...history, boxStarring(GAME, { points: 31 })]);
  const { milestones } = await server.games(TONIGHT);
  expect(milestones.map(({ label }) => label)).toEqual(labels);
  expect((await server.game(GAME_ID)).badges).toEqual(milestones);
});
