import * as fc from 'fast-check';
import type { Play } from '@league/model';
import { playsUnchangedSince } from '@server/db/playEdits';
import { aPlayByPlay, aScoreboard } from '@test/fixtures/leagueFiles';
import { aGame, aLiveGame, aPlay } from '@test/fixtures/model';
import { setUpLeague } from './harness';
import { BUZZER, JSON_SAMPLES, PLAYS } from './samples';

const league = setUpLeague();

async function playsAfter(...files: string[]) {
  await league.put(...files);
  return (await league.playList()).plays;
}

function withAction(plays: Play[], index: number, fields: object) {
  const file = JSON.parse(aPlayByPlay(plays));
  Object.assign(file.game.actions[index], fields);
  return JSON.stringify(file);
}

it('stores plays in the file’s order, with ties and late close scores as clutch', async () => {
  const clutch = [false, true, false, true];
  expect(await playsAfter(aPlayByPlay(PLAYS))).toMatchObject(
    PLAYS.map((play, index) => ({ ...play, isClutch: clutch[index] })),
  );
});

it('lets only a made shot move the score', async () => {
  const scores = [12, 12, 14].map((homeScore, seq) => aPlay({ seq, homeScore, awayScore: 9 }));
  const rebound = { actionType: 'rebound', shotResult: undefined, scoreHome: '3', scoreAway: '4' };
  expect(await playsAfter(withAction(scores, 1, rebound))).toMatchObject(scores);
});

it('reads an action of a new type, with no team and no description', async () => {
  const heave = { actionType: 'heave', teamId: undefined, description: undefined };
  const [play] = await playsAfter(withAction(PLAYS, 0, heave));
  expect(play.text).toBe('Heave');
  expect(play).not.toHaveProperty('teamId');
});

it('keeps the list when an older or an empty one arrives', async () => {
  const older = aPlayByPlay(PLAYS.slice(0, 2));
  expect(await playsAfter(aPlayByPlay(PLAYS), older, aPlayByPlay([]))).toHaveLength(4);
});

it('keeps plays that come before any file has named the teams', async () => {
  await league.put(JSON_SAMPLES.playByPlay);
  expect(await league.game()).toBeUndefined();
  await league.put(aScoreboard(aGame()));
  expect(await league.game()).toMatchObject({ status: 'Final', endedAt: BUZZER });
});

it('does not end a game on a game-end action at a tie', async () => {
  const tied = [aPlay({ period: 4, homeScore: 99, awayScore: 99 })];
  await league.put(aScoreboard(aLiveGame()), aPlayByPlay(tied, { endedAt: BUZZER }));
  expect(await league.game()).toMatchObject({ status: 'Live', endedAt: null });
});

it('knows that only appended plays are new', async () => {
  await league.put(aScoreboard(aLiveGame()), aPlayByPlay(PLAYS.slice(0, 2)));
  const { revision } = (await league.game())!;
  expect(playsUnchangedSince(await league.playList(), revision)).toBe(2);
  await league.put(aPlayByPlay(PLAYS.slice(0, 3)), aPlayByPlay(PLAYS));
  expect(playsUnchangedSince(await league.playList(), revision)).toBe(2);
  expect(playsUnchangedSince(await league.playList(), 1)).toBe(0);
});

it('brings a reader from any revision up to date through edits, insertions and deletions', async () => {
  const edit = fc.record({
    at: fc.nat(6),
    remove: fc.nat(2),
    add: fc.array(fc.nat(99), { maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { maxLength: 8 }), async (edits) => {
      await league.clear();
      await league.put(aScoreboard(aLiveGame()));
      const seqs: number[] = [];
      const readers = [];
      for (const { at, remove, add } of edits) {
        seqs.splice(at, remove, ...add);
        if (seqs.length === 0) continue;
        const plays = await playsAfter(aPlayByPlay(seqs.map((seq) => aPlay({ seq }))));
        expect(plays.map(({ seq }) => seq)).toEqual(seqs);
        readers.push({ plays, revision: (await league.game())!.revision });

        const list = await league.playList();
        for (const reader of readers) {
          const from = playsUnchangedSince(list, reader.revision);
          expect([...reader.plays.slice(0, from), ...plays.slice(from)]).toEqual(plays);
        }
      }
    }),
    { seed: 2, numRuns: 30 },
  );
});
