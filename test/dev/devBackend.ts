import type { LiveLeague } from '@dev/league/liveLeague';
import { Publisher } from '@dev/league/Publisher';
import { addDays, leagueDate } from '@league/calendar';
import { gamesReplySchema, MAX_DAYS } from '@league/replies';
import { openDatabase } from '@server/db/open';
import { startServer, type RunningServer } from '@server/http/startServer';
import { createTestDatabase } from '@test/support/database';

/** A dev league behind the real importer, database and server, on a clock that the test moves. */
export async function startDevBackend(league: LiveLeague, now: number) {
  const database = await createTestDatabase();
  const db = await openDatabase(database.url);
  const publisher = new Publisher(db, league);
  const refusals = jest.spyOn(console, 'error');
  let server: RunningServer | undefined;

  /** A server started after the import has nothing stale in its cache, so there is no waiting. */
  async function moveTo(instant: number) {
    await server?.close();
    await publisher.publishUntil(instant);
    server = await startServer(database.url, { port: 0 });
  }

  const get = async (route: string) => (await fetch(server!.url + route)).json();

  await moveTo(now);
  return {
    publisher,
    moveTo,
    get,
    getGames: async () =>
      gamesReplySchema.parse(
        await get(`/games?date=${addDays(leagueDate(now), -8)}&days=${MAX_DAYS}`),
      ),
    async stop() {
      await server?.close();
      await db.destroy();
      await database.drop();
      expect(refusals).not.toHaveBeenCalled();
    },
  };
}

export type DevBackend = Awaited<ReturnType<typeof startDevBackend>>;
