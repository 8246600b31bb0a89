import { aSchedule } from '@test/fixtures/leagueFiles';
import { aGame, NOW } from '@test/fixtures/model';
import { setNow } from '@test/importer/harness';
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
});
