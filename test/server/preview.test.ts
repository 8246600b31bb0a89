import { removeGame } from '@server/repair/remove';
import { addGameFields, aSchedule } from '@test/fixtures/leagueFiles';
import { aGame, aLiveGame, aPlayer, GAME_ID, NYK } from '@test/fixtures/model';
import { ARENA, ARENA_FIELDS, buildDetailedBoxScore } from '@test/importer/detailedSamples';
import { REPLAYED } from '@test/importer/samples';
import { waitUntil } from '@test/support/waitUntil';
import { aServer } from './harness';

const createScheduleFile = (game = aGame()) => ({
  name: 'schedule',
  text: addGameFields(aSchedule(game), ARENA_FIELDS),
});

const PRE_GAME_FILE = { name: 'pre-game', text: buildDetailedBoxScore(aGame()) };

describe('GET /games/:id/preview', () => {
  it('is 404 for an unknown game', async () => {
    expect(await (await aServer()).preview(GAME_ID)).toBeNull();
  });

  it('gives the game and its arena from a schedule alone', async () => {
    const server = await aServer([createScheduleFile()]);
    const { generation, games } = await server.games(aGame().date);
    expect(await server.preview(GAME_ID)).toEqual({
      generation,
      updatedAt: games[0].updatedAt,
      game: games[0],
      arena: ARENA,
      officials: [],
      starters: [],
      inactive: [],
    });
  });

  it('gains the people of a pre-game box score', async () => {
    const server = await aServer([createScheduleFile()]);
    await server.preview(GAME_ID);
    await server.load(PRE_GAME_FILE);
    await waitUntil(async () =>
      expect(await server.preview(GAME_ID)).toMatchObject({
        officials: ['Ada Whistler'],
        starters: [aPlayer(), { id: 201, teamId: NYK }],
        inactive: [{ id: 102, lastName: 'Marsh Jr.', reason: 'Left Ankle; Sprain' }],
      }),
    );
  });

  it('ignores a pre-game box score that arrives after a live one', async () => {
    const text = buildDetailedBoxScore(aLiveGame(), { officials: [{ name: 'Bo Lane' }] });
    const server = await aServer([{ name: 'live', text }, PRE_GAME_FILE]);
    expect((await server.preview(GAME_ID)).officials).toEqual(['Bo Lane']);
  });

  it('drops the people of a game that moves to another date', async () => {
    const server = await aServer([PRE_GAME_FILE, createScheduleFile(aGame(REPLAYED))]);
    const expected = { game: REPLAYED, officials: [], starters: [], inactive: [] };
    expect(await server.preview(GAME_ID)).toMatchObject(expected);
  });

  it('becomes 404 when the operator removes the game', async () => {
    const server = await aServer([PRE_GAME_FILE]);
    await server.preview(GAME_ID);
    await removeGame(server.db, GAME_ID);
    await waitUntil(async () => expect(await server.preview(GAME_ID)).toBeNull());
  });

  describe('of a game that a newer schedule omits', () => {
    const files = [PRE_GAME_FILE, createScheduleFile(aGame({ id: GAME_ID + 1 }))];

    it('is 404', async () => {
      expect(await (await aServer(files)).preview(GAME_ID)).toBeNull();
    });

    it('is whole again once a schedule restores the game', async () => {
      const server = await aServer([...files, createScheduleFile()]);
      expect((await server.preview(GAME_ID)).starters).toHaveLength(2);
    });
  });
});
