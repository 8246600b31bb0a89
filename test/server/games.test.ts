import { gameFiles, scheduleFile } from '@dev/league/files/json';
import { addDays } from '@league/calendar';
import { isNewer } from '@league/replies';
import { aBoxScore } from '@test/fixtures/leagueFiles';
import { aLiveGame } from '@test/fixtures/model';
import { ARENA, buildDetailedBoxScore, TEAM_STATS } from '@test/importer/detailedSamples';
import { waitUntil } from '@test/support/waitUntil';
import { aServer } from './harness';
import { boxFile, daysLater, GAME, GAME_ID, idOf, OTHER_GAME, THIRD_GAME, TONIGHT } from './night';

describe('GET /games', () => {
  it('lists the games of the league dates asked for, in order of tip', async () => {
    const schedule = [daysLater(GAME, 16), OTHER_GAME, daysLater(THIRD_GAME, 17)];
    const server = await aServer([scheduleFile(schedule)]);
    const ids = async (date: string, days?: number) =>
      (await server.games(date, days)).games.map(({ id }) => id);

    expect(await ids(TONIGHT)).toEqual([idOf(OTHER_GAME)]);
    expect(await ids(addDays(TONIGHT, 1))).toEqual([]);
    expect(await ids(TONIGHT, 17)).toEqual([idOf(OTHER_GAME), GAME_ID]);
  });

  it('follows a game from Scheduled to Final', async () => {
    const server = await aServer([scheduleFile([GAME])]);
    expect((await server.games(TONIGHT)).games).toMatchObject([{ status: 'Scheduled' }]);

    await server.load(boxFile(GAME));
    await waitUntil(async () =>
      expect((await server.games(TONIGHT)).games).toMatchObject([
        { status: 'Final', homeScore: GAME.box.homeTeam.score, awayScore: GAME.box.awayTeam.score },
      ]),
    );
  });

  it('counts a game leaving a date as a change to that date, and to no other', async () => {
    const server = await aServer([scheduleFile([GAME, daysLater(OTHER_GAME, -1)])]);
    const tonight = await server.games(TONIGHT);
    const yesterday = await server.games(addDays(TONIGHT, -1));

    await server.load(scheduleFile([daysLater(GAME, 2), daysLater(OTHER_GAME, -1)]));
    await waitUntil(async () => expect((await server.games(TONIGHT)).games).toEqual([]));
    expect(isNewer(await server.games(TONIGHT), tonight)).toBe(true);
    expect(await server.games(addDays(TONIGHT, -1))).toEqual(yesterday);
  });

  it('names a team only if it is outside the 30', async () => {
    const guest = { teamId: 15016, teamCity: 'Porto', teamName: 'Gulls', teamTricode: 'PGU' };
    const box = { ...GAME.box, awayTeam: { ...GAME.box.awayTeam, ...guest } };
    const server = await aServer([boxFile({ ...GAME, box })]);

    const [game] = (await server.games(TONIGHT)).games;
    expect(game.awayTeamName).toContain('Gulls');
    expect(game).not.toHaveProperty('homeTeamName');
    expect((await server.players()).players.map(({ teamId }) => teamId)).not.toContain(15016);
  });
});

describe('GET /games/:id', () => {
  it.each([
    ['stats', 0],
    ['plays', 1],
  ])('is 404 until the game has %s', async (_, file) => {
    const server = await aServer([boxFile(GAME, 0)]);
    expect(await server.game(GAME_ID)).toBeNull();

    await server.load(gameFiles(GAME, 20)[file]);
    await waitUntil(async () => expect(await server.game(GAME_ID)).not.toBeNull());
  });

  it('gives the game, a player for each line, and the plays oldest first', async () => {
    const server = await aServer(gameFiles(GAME));
    const { game, players, lines, playsFrom, plays, updatedAt } = await server.game(GAME_ID);
    const listed = [...GAME.box.awayTeam.players, ...GAME.box.homeTeam.players];

    expect(game).toEqual((await server.games(TONIGHT)).games[0]);
    expect(updatedAt).toBe(game.updatedAt);
    expect(players).toMatchObject(listed.map((p) => ({ id: p.personId, lastName: p.familyName })));
    expect(lines).toMatchObject(
      listed.map((p) => ({ playerId: p.personId, pts: p.statistics.points })),
    );
    expect(playsFrom).toBe(0);
    expect(plays.map(({ seq }) => seq)).toEqual(GAME.actions.map((action) => action.orderNumber));
  });

  it("gives the box score's supplementary fields", async () => {
    const server = await aServer([{ name: 'box', text: buildDetailedBoxScore(aLiveGame()) }]);
    expect(await server.game(aLiveGame().id)).toMatchObject({
      teamStats: { away: TEAM_STATS, home: { ...TEAM_STATS, pts: 68 } },
      situation: {
        away: { timeoutsLeft: 0, inBonus: true },
        home: { timeoutsLeft: 4, inBonus: false },
      },
      arena: ARENA,
      attendance: 19812,
      officials: ['Ada Whistler'],
      lines: [{ onCourt: true }, { onCourt: false, inactiveReason: 'Left Ankle; Sprain' }, {}],
    });
  });

  it('omits the supplementary fields that the box score lacks', async () => {
    const server = await aServer([{ name: 'box', text: aBoxScore(aLiveGame()) }]);
    expect(JSON.stringify(await server.game(aLiveGame().id))).not.toMatch(
      /teamStats|situation|arena|attendance|officials|onCourt|inactiveReason|broadcaster/,
    );
  });

  it('gives the time of a box score that trails the plays', async () => {
    const server = await aServer([boxFile(GAME, 20), gameFiles(GAME)[1]]);
    expect(await server.game(GAME_ID)).toMatchObject({
      game: { status: 'Final' },
      boxScoreAt: { period: 1, final: false },
    });
  });

  it('has no box score time while the game has only plays', async () => {
    const server = await aServer([scheduleFile([GAME]), gameFiles(GAME, 20)[1]]);
    expect(await server.game(GAME_ID)).not.toHaveProperty('boxScoreAt');
  });

  it("takes an id with the league's leading zeros", async () => {
    const server = await aServer([boxFile(GAME)]);
    expect(await server.statusOf(`/games/${GAME.box.gameId}`)).toBe(200);
  });
});
