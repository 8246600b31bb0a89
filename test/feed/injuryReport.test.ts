import { anInjuryReport } from '@test/fixtures/leagueFiles';
import { BOS } from '@test/fixtures/model';
import { readCsvRows, readText } from './readText';

const buildReport = (...rows) => anInjuryReport(...rows.map((row) => ['02/18/2026', ...row]));

it.each([
  ['Non-NBA Team', '', '', 'NOT YET SUBMITTED'],
  ['Non-NBA Team', 'Okoro, Sam', 'Out', 'Illness'],
  ['London Lions', '', '', 'NOT YET SUBMITTED'],
])('skips the row %s, %s, %s, %s', (...row) => {
  const { rows, skippedRowCounts } = readText(
    buildReport(row, ['BOS', 'Quill, Marlon', 'Out', 'Rest']),
  );
  expect(rows).toMatchObject([{ player: 'Marlon Quill' }]);
  expect(skippedRowCounts).toEqual({ 'guest club': 1 });
});

it.each(['ALL PLAYERS AVAILABLE', 'All players available'])(
  'reads "%s" as an Available row with no player',
  (reason) => {
    expect(readCsvRows(buildReport(['Boston Celtics', '', '', reason]))).toEqual([
      { game_date: '2026-02-18', team: BOS, player: '', status: 'Available', reason },
    ]);
  },
);

it.each([
  ['team "Bostn" is not the code or name', ['Bostn', 'Quill, Marlon', 'Out', 'Rest']],
  ['team "Celtcs" is not the code or name', ['Celtcs', '', '', 'ALL PLAYERS AVAILABLE']],
  ['player is empty', ['BOS', '', 'Out', 'Rest']],
  ['status is empty', ['BOS', 'Quill, Marlon', '', 'ALL PLAYERS AVAILABLE']],
])('refuses a row with: %s', (message, row) => {
  expect(() => readText(buildReport(row))).toThrow(`row 2: ${message}`);
});
