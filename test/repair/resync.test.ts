import { DAY, MINUTE } from '@league/calendar';
import { playsUnchangedSince } from '@server/db/playEdits';
import { watchPaths } from '@server/importer/watchPaths';
import { resync } from '@server/repair/resync';
import { aBoxScore, anInjuryReport, aPlayByPlay, aScoreboard } from '@test/fixtures/leagueFiles';
import { aGame, aLiveGame, NOW } from '@test/fixtures/model';
import { setNow, setUpFolder, setUpLeague } from '@test/importer/harness';
import { PLAYS, SAMPLES } from '@test/importer/samples';
import { waitUntil } from '@test/support/waitUntil';

const league = setUpLeague();
const directory = setUpFolder();

const addTime = (instant: string, ms: number) => new Date(Date.parse(instant) + ms).toISOString();

it('starts a new generation', async () => {
  const [before] = await league.rows('importClock');
  const generation = await resync(league.db());
  expect(generation).not.toBe(before.generation);
  expect(await league.rows('importClock')).toMatchObject([{ generation }]);
});

it('changes no data that was imported under a right clock', async () => {
  setNow('2027-01-13T04:00:00Z');
  await league.put(...Object.values(SAMPLES));
  const expected = await league.everything();
  await resync(league.db());
  expect(await league.everything()).toEqual(expected);
});

describe('after imports with the clock a day ahead', () => {
  const TRUE_TIME = '2027-01-13T04:00:00.000Z';

  async function importAheadThenResync(...files: string[]) {
    setNow(addTime(TRUE_TIME, DAY));
    await league.put(...files);
    setNow(TRUE_TIME);
    await resync(league.db());
  }

  it('leaves no stored time or revision in the future', async () => {
    const report = anInjuryReport(['2027-01-13', 'BOS', 'Quill, Marlon', 'Out', 'Knee']);
    await importAheadThenResync(aBoxScore(aGame()), ...Object.values(SAMPLES), report);

    const dump = JSON.stringify([await league.everything(), await league.rows('importClock')]);
    const timestamps = dump.match(/\d{4}-\d\d-\d\dT[\d:.]+Z/g)!.map(Date.parse);
    const milliseconds = dump.match(/(?<=:)\d{13}/g)!.map(Number);
    expect(Math.max(...timestamps, ...milliseconds)).toBe(Date.parse(TRUE_TIME));
  });

  it('dates the next change by the true clock', async () => {
    await importAheadThenResync(aScoreboard(aLiveGame()));
    setNow(addTime(TRUE_TIME, MINUTE));
    await league.put(aScoreboard(aLiveGame({ clock: '3:00' })));
    expect((await league.game())?.updatedAt).toBe(addTime(TRUE_TIME, MINUTE));
  });

  it('still tells which plays are new since a revision', async () => {
    await importAheadThenResync(aScoreboard(aLiveGame()), aPlayByPlay(PLAYS.slice(0, 2)));
    const { revision } = (await league.game())!;
    await league.put(aPlayByPlay(PLAYS));
    expect(playsUnchangedSince(await league.playList(), revision)).toBe(2);
  });
});

it('dates an injury by its file even if the clock is ahead', async () => {
  setNow(addTime(NOW, DAY));
  const report = anInjuryReport(['2027-01-13', 'BOS', 'Quill, Marlon', 'Out', 'Knee']);
  await league.importFile(report, { modifiedAt: NOW });
  expect(await league.updates()).toMatchObject([{ publishedAt: NOW }]);
});

it('makes a running watcher import the files that a restored database lacks', async () => {
  await directory.write('box.json', SAMPLES.boxScore, 10);
  const watch = await watchPaths(league.db(), [directory.path()]);
  try {
    await waitUntil(async () => expect(await league.game()).toBeDefined());
    await league.clear();
    await resync(league.db());
    await waitUntil(async () => expect((await league.game())?.status).toBe('Final'));
  } finally {
    await watch.close();
  }
});
