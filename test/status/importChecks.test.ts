import { importPaths } from '@server/importer/importPaths';
import { resync } from '@server/repair/resync';
import { aSchedule } from '@test/fixtures/leagueFiles';
import { aGame, NOW } from '@test/fixtures/model';
import { setNow, setUpFolder } from '@test/importer/harness';
import { addMinutes, setUpStatus } from './harness';

const { league, getProblems, getMessages } = setUpStatus();

describe('empty-database', () => {
  test('is the only problem of a new database', async () => {
    expect(await getProblems()).toEqual([
      {
        code: 'empty-database',
        message: "The database has no games. Import the season's schedule.",
      },
    ]);
  });

  test('clears with the first game', async () => {
    await league.put(aSchedule(aGame()));
    expect(await getMessages('empty-database')).toEqual([]);
  });
});

describe('clock-ahead', () => {
  test('allows two hosts to differ by 5 minutes', async () => {
    setNow(addMinutes(NOW, 5));
    await league.put(aSchedule(aGame()));
    expect(await getMessages('clock-ahead')).toEqual([]);
  });

  test('asks for a resync after an import with the clock a day ahead', async () => {
    setNow('2027-01-14T02:00:00.000Z');
    await league.put(aSchedule(aGame()));
    expect(await getMessages('clock-ahead')).toEqual([
      expect.stringMatching(/dated 2027-01-14T02:00:00.000Z.*admin -- resync/),
    ]);
  });

  test('clears with a resync', async () => {
    setNow('2027-01-14T02:00:00.000Z');
    await league.put(aSchedule(aGame()));
    setNow(NOW);
    await resync(league.db());
    expect(await getMessages('clock-ahead')).toEqual([]);
  });
});

describe('refused-file', () => {
  const directory = setUpFolder();

  async function importSchedule(text: string) {
    await importPaths(league.db(), [await directory.write('private/schedule.json', text)]);
  }

  beforeEach(() => importSchedule('<Error>Access denied</Error>'));

  test('names the file without its directory', async () => {
    expect(await getMessages('refused-file')).toEqual([
      `schedule.json was refused at ${NOW}. ` +
        "See the importer's log for the cause, then fix or delete the file.",
    ]);
  });

  test('clears when the file imports', async () => {
    await importSchedule(aSchedule(aGame()));
    expect(await getMessages('refused-file')).toEqual([]);
  });

  test('expires after 24 hours', async () => {
    expect(await getMessages('refused-file', addMinutes(NOW, 24 * 60 - 1))).toHaveLength(1);
    expect(await getMessages('refused-file', addMinutes(NOW, 24 * 60))).toEqual([]);
  });
});
