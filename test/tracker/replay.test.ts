import range from 'lodash/range';
import { httpLeagueApi } from '@/services/httpLeagueApi';
import { clearLeagueData } from '@/store/query/eviction';
import { useReplies } from '@/store/replies';
import { getCachedGames } from '@/store/scoreboard';
import { refreshTrackedGames } from '@/store/trackedGames';
import { readingOf } from '@/store/trackerReading';
import { gameFiles } from '@dev/league/files/json';
import { readRecordedNight } from '@dev/league/recordings';
import { replayNight } from '@dev/league/replay';
import { openDatabase } from '@server/db/open';
import { startServer } from '@server/http/startServer';
import { importContent } from '@server/importer/importContent';
import { aTracker } from '@test/fixtures/fan';
import { teamId } from '@test/fixtures/model';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { createTestDatabase } from '@test/support/database';
import { waitUntil } from '@test/support/waitUntil';

// Each test imports about 50 versions of a full game's files.
jest.setTimeout(180_000);

const GILGEOUS_ALEXANDER = { playerId: 1628983, teamId: teamId('OKC') };
const EDWARDS = { playerId: 1630162, teamId: teamId('MIN') };

/** The action counts to sample: 0, and either side of the player's scores and the last action. */
function listCheckpoints(actions, playerId) {
  const isScore = (action) => action.personId === playerId && action.shotResult === 'Made';
  const indexes = range(actions.length).filter((index) => isScore(actions[index]));
  return new Set([0, ...[...indexes, actions.length - 1].flatMap((index) => [index, index + 1])]);
}

/** The league writes the scorer's running total on each scoring action. */
function getOfficialPoints(actions, playerId) {
  const lastScore = actions.findLast(
    (action) => action.personId === playerId && action.pointsTotal,
  );
  return lastScore?.pointsTotal ?? 0;
}

describeRecorded('a PTS 49.5 line in the replay of 2025-02-05', () => {
  let games, database, db, server;

  beforeAll(async () => {
    const night = await readRecordedNight(recordedPath('games'), '2025-02-05');
    games = replayNight(night, Date.now(), 1).broadcasts.map(({ game }) => game);
    database = await createTestDatabase();
    db = await openDatabase(database.url);
    server = await startServer(database.url, { port: 0 });
  });

  afterAll(async () => {
    await Promise.all([server.close(), db.destroy(), clearLeagueData()]);
    await database.drop();
  });

  /** Refreshes over HTTP until the client has the game's revision in the database. */
  async function fetchReading(tracker, gameId) {
    const { revision } = await db
      .selectFrom('games')
      .select('revision')
      .where('id', '=', gameId)
      .executeTakeFirstOrThrow();
    await waitUntil(async () => {
      await refreshTrackedGames(httpLeagueApi(server.url), [tracker]);
      expect(getCachedGames().byId[gameId]?.revision).toBe(revision);
    });
    return readingOf(tracker, useReplies.getState());
  }

  /** Imports the player's game up to each checkpoint, and returns the tracker's state at each. */
  async function sampleProgress(player) {
    const game = games.find(({ box }) =>
      [box.awayTeam.teamId, box.homeTeam.teamId].includes(player.teamId),
    );
    const tracker = aTracker({ ...player, target: 49.5, createdAt: new Date().toISOString() });
    const samples = [];
    for (const actionCount of listCheckpoints(game.actions, player.playerId)) {
      for (const { name, text } of gameFiles(game, actionCount)) {
        await importContent(db, name, text);
      }
      const { matchup, progress } = await fetchReading(tracker, Number(game.box.gameId));
      const actions = game.actions.slice(0, actionCount);
      expect(progress.value).toBe(getOfficialPoints(actions, player.playerId));
      samples.push({ status: matchup.status, value: progress.value, outcome: progress.outcome });
    }
    return samples;
  }

  test("turns Hit on Shai Gilgeous-Alexander's 50th point", async () => {
    const samples = await sampleProgress(GILGEOUS_ALEXANDER);
    for (const { value, outcome } of samples) expect(outcome).toBe(value < 50 ? undefined : 'Hit');
    expect(samples).toContainEqual({ status: 'Live', value: 50, outcome: 'Hit' });
  });

  test('turns Missed at Final for Anthony Edwards, who scored 49', async () => {
    const samples = await sampleProgress(EDWARDS);
    expect(samples.at(-2)).toEqual({ status: 'Live', value: 49, outcome: undefined });
    expect(samples.filter(({ outcome }) => outcome)).toEqual([
      { status: 'Final', value: 49, outcome: 'Missed' },
    ]);
  });
});
