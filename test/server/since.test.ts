import * as fc from 'fast-check';
import type { Action } from '@dev/league/feed';
import { gameFiles } from '@dev/league/files/json';
import type { GameReply } from '@league/replies';
import { waitUntil } from '@test/support/waitUntil';
import { aServer } from './harness';
import { boxFile, GAME, GAME_ID, starOf } from './night';

it('sends only the new plays, and no players, for a known revision', async () => {
  const server = await aServer(gameFiles(GAME, 100));
  const { revision } = (await server.game(GAME_ID)).game;
  expect(await server.game(GAME_ID, revision)).toMatchObject({ playsFrom: 100, plays: [] });

  await server.load(...gameFiles(GAME, 103));
  await waitUntil(async () => expect((await server.game(GAME_ID)).plays).toHaveLength(103));
  const { players, plays, ...rest } = await server.game(GAME_ID);
  expect(await server.game(GAME_ID, revision)).toEqual({
    ...rest,
    playsFrom: 100,
    plays: plays.slice(100),
  });
});

it('sends the whole game for a revision that it never had', async () => {
  const server = await aServer(gameFiles(GAME, 100));
  const whole = await server.game(GAME_ID);
  for (const since of [0, 7, whole.game.revision + 1]) {
    expect(await server.game(GAME_ID, since)).toEqual(whole);
  }
});

it('sends the players again when one of them changes', async () => {
  const server = await aServer([boxFile(GAME)]);
  const { revision } = (await server.game(GAME_ID)).game;

  const corrected = structuredClone(GAME);
  starOf(corrected).familyName = 'Quill';
  await server.load(boxFile(corrected));
  await waitUntil(async () =>
    expect((await server.game(GAME_ID, revision)).players).toContainEqual(
      expect.objectContaining({ lastName: 'Quill' }),
    ),
  );
});

it('brings any earlier copy up to date, however plays were added, rewritten or removed', async () => {
  const server = await aServer(gameFiles(GAME, 12));
  const copies: GameReply[] = [await server.game(GAME_ID)];
  const anEdit = fc.record({
    added: fc.nat(3),
    removed: fc.uniqueArray(fc.nat(60), { maxLength: 2 }),
    rewritten: fc.nat(60),
  });
  let count = 12;

  for (const { added, removed, rewritten } of fc.sample(anEdit, { seed: 23, numRuns: 25 })) {
    count += added;
    const actions = GAME.actions
      .slice(0, count)
      .map((action, at): Action => (at === rewritten ? { ...action, description: 'Fix' } : action))
      .filter((_, at) => at === count - 1 || !removed.includes(at));
    await server.load(gameFiles({ ...GAME, actions })[1]);
    const latest = await waitUntil(async () => {
      const reply = await server.game(GAME_ID);
      expect(reply.plays).toMatchObject(
        actions.map((action) => ({ seq: action.orderNumber, text: action.description })),
      );
      return reply;
    });

    for (const copy of copies) {
      const { playsFrom, plays } = await server.game(GAME_ID, copy.game.revision);
      expect([...copy.plays.slice(0, playsFrom), ...plays]).toEqual(latest.plays);
    }
    copies.push(latest);
  }
});
