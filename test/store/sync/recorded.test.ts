import omit from 'lodash/omit';
import range from 'lodash/range';
import { gameResource } from '@/store/gameDetail';
import { getEntry, useReplies } from '@/store/replies';
import { getCachedGames, getScoreboardSpan } from '@/store/scoreboard';
import { gameFiles } from '@dev/league/files/json';
import { readRecordedNight } from '@dev/league/recordings';
import { replayNight } from '@dev/league/replay';
import { getGamesDigest } from '@league/stream/gamePatch';
import { connectApp } from '@test/alerts/support/connectApp';
import { teamId } from '@test/fixtures/model';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { waitUntil } from '@test/support/waitUntil';
import { openScreen } from './harness';

describeRecorded("the Thunder's game of 2025-02-05, streamed by a real server", () => {
  let game;

  beforeAll(async () => {
    const night = await readRecordedNight(recordedPath('games'), '2025-02-05');
    const games = replayNight(night, Date.now(), 1).broadcasts.map((broadcast) => broadcast.game);
    game = games.find(({ box }) => box.homeTeam.teamId === teamId('OKC'));
  });

  async function importGameInSteps(server) {
    for (const actionCount of [...range(0, game.actions.length, 20), game.actions.length]) {
      await server.load(...gameFiles(game, actionCount));
    }
  }

  test("leaves a scoreboard whose digest, with its milestones, is the server's", async () => {
    const { server, app } = await connectApp();
    await importGameInSteps(server);
    const { from, days } = getScoreboardSpan();
    await waitUntil(async () => {
      const { byId, milestones } = getCachedGames();
      const { generation } = useReplies.getState();
      const games = Object.values(byId);
      const digest = getGamesDigest({ generation, games, milestones });
      expect(games).toMatchObject([{ status: 'Final' }]);
      expect(milestones).not.toEqual([]);
      expect((await app.services.league.getGames(from, days, { digest })).body).toBeUndefined();
    });
  });

  test("leaves an open game equal to the server's whole reply", async () => {
    const { server, app } = await connectApp();
    const id = Number(game.box.gameId);
    openScreen(app.services.league, gameResource(id));
    await importGameInSteps(server);
    await waitUntil(async () => {
      const reply = await server.game(id);
      expect(reply.boxScoreAt.final).toBe(true);
      expect(getEntry(gameResource(id)).data).toEqual(omit(reply, 'playsFrom'));
    });
  });
});
