import { sql } from 'kysely';
import { dropDatabase } from '@dev/database';
import { resync } from '@server/repair/resync';
import { BOS } from '@test/fixtures/model';
import { waitUntil } from '@test/support/waitUntil';
import { aLeague, aServer, connectStreamClient } from './harness';
import { boxFile, GAME, GAME_ID, idOf, OTHER_GAME, TONIGHT } from './night';

async function readGeneration(db) {
  return (await db.selectFrom('importClock').selectAll().executeTakeFirstOrThrow()).generation;
}

it('includes the generation in every reply', async () => {
  const server = await aServer([boxFile(GAME)]);
  const generation = await readGeneration(server.db);
  const paths = [
    `/games?date=${TONIGHT}`,
    '/games?date=1990-01-01',
    `/games/${GAME_ID}`,
    `/games/${idOf(OTHER_GAME)}`,
    `/games/${GAME_ID}/preview`,
    `/games/${idOf(OTHER_GAME)}/preview`,
    `/teams/${BOS}`,
    '/standings',
    '/updates',
    '/players',
    '/health',
  ];

  for (const path of paths) {
    expect({ path, ...(await server.getJson(path)).body }).toMatchObject({ path, generation });
  }
});

describe('a new generation', () => {
  it('is streamed as a sync message', async () => {
    const server = await aServer([boxFile(GAME)]);
    const client = await connectStreamClient(server.url);

    const generation = await resync(server.db);

    await waitUntil(() => expect(client.syncs[1]).toMatchObject({ generation, seq: 0 }));
  });

  it('discards the last good replies', async () => {
    const server = await aServer([boxFile(GAME)]);
    const client = await connectStreamClient(server.url);
    await server.games(TONIGHT);
    await server.game(GAME_ID);

    await resync(server.db);
    await waitUntil(() => expect(client.syncs).toHaveLength(2));
    server.proxy.goAway();

    expect(await server.statusOf(`/games?date=${TONIGHT}&days=1`)).toBe(503);
    expect(await server.statusOf(`/games/${GAME_ID}`)).toBe(503);
  });

  it('streams changes that are dated before the old watermark', async () => {
    const server = await aServer();
    const client = await connectStreamClient(server.url);
    await sql`update import_clock set latest = now() + interval '1 day'`.execute(server.db);
    await server.load(boxFile(GAME, 50));
    await waitUntil(() => expect(client.messages).toHaveLength(1));
    await resync(server.db);
    await waitUntil(() => expect(client.syncs).toHaveLength(2));

    await server.load(boxFile(GAME));

    await waitUntil(() => expect(client.lastGame()?.status).toBe('Final'));
  });
});

describe('a database that is dropped and restored under a running server', () => {
  /** The backup has the game Live. The server has cached it as Final. */
  async function restoreOlderBackup() {
    const backup = await aLeague(boxFile(GAME, 50));
    const server = await aServer([boxFile(GAME)]);
    const generation = await readGeneration(server.db);
    await backup.db.updateTable('importClock').set({ generation }).execute();
    await backup.db.destroy();
    await server.games(TONIGHT);

    const { db: otherDatabase } = await aLeague();
    await dropDatabase(server.databaseName);
    await sql`
      alter database ${sql.id(backup.databaseName)} rename to ${sql.id(server.databaseName)}
    `.execute(otherDatabase.withoutPlugins());
    return server;
  }

  it('is served without a restart', async () => {
    const server = await restoreOlderBackup();

    await waitUntil(async () =>
      expect((await server.games(TONIGHT)).games).toMatchObject([{ status: 'Live' }]),
    );
  });

  it('has its resync streamed', async () => {
    const server = await restoreOlderBackup();
    const client = await connectStreamClient(server.url);

    const generation = await resync(server.db);

    await waitUntil(() => expect(client.syncs[1]).toMatchObject({ generation }));
  });
});
