import { anInjuryReport, aResultsFile } from '@test/fixtures/leagueFiles';
import { BOS, NYK } from '@test/fixtures/model';
import { buildTeamGames } from './frames';
import { readCsvRows } from './readText';

describe('the date of a result', () => {
  function readDates(...dates: string[]) {
    const rows = dates.map((date, index) => [22500001 + index, date, 'BOS', 'NYK', 100, 90]);
    return readCsvRows(aResultsFile(...rows)).map(({ date }) => date);
  }

  it.each([
    '2025/10/22',
    '10/22/25',
    '22.10.2025',
    '22-Oct-25',
    'Wed, Oct 22, 2025',
    '2025-10-22 00:00:00',
  ])('may be written %s', (date) => {
    expect(readDates(date)).toEqual(['2025-10-22']);
  });

  it.each([
    ['10/22/2025', '2025-11-04'],
    ['22/10/2025', '2025-04-11'],
  ])('takes the order of %s in the same column', (otherDate, expected) => {
    expect(readDates('11/04/2025', otherDate)[0]).toBe(expected);
  });

  it.each([
    '2025-12-02T00:30:00Z',
    '2025-12-02 03:00:00+00:00',
    '2025-12-02T11:30+11:00',
    '2025-12-01T00:00:00-05:00',
  ])('is the league date of the instant %s', (instant) => {
    expect(readDates(instant)).toEqual(['2025-12-01']);
  });

  it('is the evening before for midnight UTC among other tip times', () => {
    expect(readDates('2025-12-02T00:00:00Z', '2025-12-02T01:00:00Z')).toEqual([
      '2025-12-01',
      '2025-12-01',
    ]);
  });

  it('is as written when every game is at midnight UTC', () => {
    expect(readDates('2025-12-02T00:00:00.000Z', '2025-12-03T00:00:00.000Z')).toEqual([
      '2025-12-02',
      '2025-12-03',
    ]);
  });

  it('takes tip times of skipped rows into account', () => {
    const results = aResultsFile(
      ['0022500001', '2025-12-02T00:00:00Z', 'BOS', 'NYK', 100, 90],
      ['0022500002', '2025-12-02T03:30:00Z', 'DEN', 'LAL', '', ''],
    );
    expect(readCsvRows(results)).toMatchObject([{ date: '2025-12-01' }]);
  });

  it.each([
    ['11/04/2025', 'date "11/04/2025" could be month first or day first'],
    ['2025-02-30', 'date "2025-02-30" is not a date'],
    [
      '2025-12-02T00:00:00Z',
      'a date at midnight could mean 2025-12-02 or an evening tip on 2025-12-01',
    ],
  ])('is refused if the only game has %s', (date, message) => {
    expect(() => readDates(date)).toThrow(`row 2: ${message}`);
  });

  it('is refused at midnight UTC in the two rows of a single game', () => {
    const frame = buildTeamGames(
      ['0022500061', '2025-12-02T00:00:00Z', NYK, 'NYK @ BOS', 'L', 109],
      ['0022500061', '2025-12-02T00:00:00Z', BOS, 'BOS vs. NYK', 'W', 132],
    );
    expect(() => readCsvRows(frame)).toThrow('a date at midnight could mean');
  });
});

describe('the date of an injury report', () => {
  function readDates(dates: string[], fileDate: string) {
    const report = anInjuryReport(...dates.map((date) => [date, 'BOS', 'Eli Marsh', 'Out', '']));
    return readCsvRows(report, `${fileDate}T18:00:00Z`).map((row) => row.game_date);
  }

  it.each([
    ['08/02/2026', '2026-02-08', '2026-02-08'],
    ['08/02/2026', '2026-02-06', '2026-02-08'],
    ['08/02/2026', '2026-02-10', '2026-02-08'],
    ['08/02/2026', '2026-02-05', '2026-08-02'],
    ['08/02/2026', '2026-02-11', '2026-08-02'],
    ['02/08/2026', '2026-02-08', '2026-02-08'],
    ['02/08/2026', '2026-11-20', '2026-02-08'],
    ['08.02.2026', '2026-02-08', '2026-02-08'],
    ['02-08-2026', '2026-02-08', '2026-02-08'],
    ['2026-02-09T00:30:00Z', '2026-02-08', '2026-02-08'],
    ['2026-02-08T00:00:00Z', '2026-02-08', '2026-02-08'],
  ])('reads %s in a file of %s as %s', (date, fileDate, expected) => {
    expect(readDates([date], fileDate)).toEqual([expected]);
  });

  it('has one order for the whole column', () => {
    expect(readDates(['08/02/2026', '09/02/2026'], '2026-02-11')).toEqual([
      '2026-02-08',
      '2026-02-09',
    ]);
  });

  it('follows an order that the column shows, whatever the file’s time', () => {
    expect(readDates(['03/02/2026', '02/28/2026'], '2026-02-03')[0]).toBe('2026-03-02');
  });

  it('is refused with dots when neither reading is near the file’s time', () => {
    expect(() => readDates(['08.02.2026'], '2026-11-20')).toThrow(
      'could be month first or day first',
    );
  });
});
