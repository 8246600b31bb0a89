import type { Game } from '@league/model';
import { aResultsFile, aSchedule, aScoreboard } from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame } from '@test/fixtures/model';
import { setUpStatus } from './harness';

const { league, getMessages } = setUpStatus();

// Before BOS win at NYK on 12 January, BOS are 2-0 and NYK are 0-1.
const BOS_BEAT_LAL = ['0022600401', '2027-01-08', 'BOS', 'LAL', 110, 100];
const BOS_BEAT_DEN = ['0022600402', '2027-01-10', 'DEN', 'BOS', 95, 105];
const LAL_BEAT_NYK = ['0022600403', '2027-01-10', 'LAL', 'NYK', 120, 101];
const EARLIER_RESULTS = aResultsFile(BOS_BEAT_LAL, BOS_BEAT_DEN, LAL_BEAT_NYK);

function aScoreboardWithRecords(game: Game, awayRecord: string, homeRecord: string) {
  const parseRecord = (record: string) => {
    const [wins, losses] = record.split('-').map(Number);
    return { wins, losses };
  };
  const file = JSON.parse(aScoreboard(game));
  const [{ awayTeam, homeTeam }] = file.scoreboard.games;
  Object.assign(awayTeam, parseRecord(awayRecord));
  Object.assign(homeTeam, parseRecord(homeRecord));
  return JSON.stringify(file);
}

const getMismatches = () => getMessages('record-mismatch');

test.each([
  ['before the tip', aGame(), '2-0', '0-1'],
  ['during the game', aLiveGame(), '2-0', '0-1'],
  ['that count the Final', aFinalGame(), '3-0', '0-2'],
  ['that do not count the Final yet', aFinalGame(), '2-0', '0-1'],
])('accepts records %s', async (_, game, awayRecord, homeRecord) => {
  await league.put(EARLIER_RESULTS, aScoreboardWithRecords(game, awayRecord, homeRecord));
  expect(await getMismatches()).toEqual([]);
});

test('names the team with a missing result', async () => {
  const results = aResultsFile(BOS_BEAT_LAL, LAL_BEAT_NYK);
  await league.put(results, aScoreboardWithRecords(aGame(), '2-0', '0-1'));
  expect(await getMismatches()).toEqual([
    'Boston Celtics (BOS) are 2-0 on the scoreboard of 2027-01-12, but 1-0 by the stored results. ' +
      "Import the season's complete, correct results.",
  ]);
});

test('reports a season with no results at all', async () => {
  await league.put(aScoreboardWithRecords(aGame(), '2-0', '0-1'));
  expect(await getMismatches()).toHaveLength(2);
});

test('clears when the missing results are imported', async () => {
  await league.put(aScoreboardWithRecords(aGame(), '2-0', '0-1'), EARLIER_RESULTS);
  expect(await getMismatches()).toEqual([]);
});

test('names both teams of a result with the wrong winner', async () => {
  const reversed = aResultsFile(['0022600501', '2027-01-12', 'BOS', 'NYK', 99, 102]);
  await league.put(EARLIER_RESULTS, aScoreboardWithRecords(aFinalGame(), '3-0', '0-2'), reversed);
  expect(await getMismatches()).toEqual([
    expect.stringMatching(/BOS.* 3-0 .* but 2-1 /),
    expect.stringMatching(/NYK.* 0-2 .* but 1-1 /),
  ]);
});

test('does not mistake a surplus win for a Final that is not counted yet', async () => {
  await league.put(EARLIER_RESULTS, aScoreboardWithRecords(aFinalGame(), '2-0', '0-2'));
  expect(await getMismatches()).toEqual([expect.stringMatching(/BOS.* 2-0 .* but 3-0 /)]);
});

test('ignores results that came after the scoreboard', async () => {
  const laterResults = aResultsFile(
    ['0022600501', '2027-01-12', 'BOS', 'NYK', 102, 99],
    ['0022600502', '2027-01-13', 'BOS', 'DEN', 90, 99],
  );
  const scoreboard = aScoreboardWithRecords(aLiveGame(), '2-0', '0-1');
  await league.put(EARLIER_RESULTS, scoreboard, laterResults);
  expect(await getMismatches()).toEqual([]);
});

test("compares a moved game's records as of the scoreboard's date", async () => {
  const original = aGame({ date: '2027-01-09', tipTime: '2027-01-10T00:30:00.000Z' });
  const makeUpResult = aResultsFile(['0022600501', '2027-01-12', 'BOS', 'NYK', 102, 99]);
  await league.put(EARLIER_RESULTS, aScoreboardWithRecords(original, '1-0', '0-0'), makeUpResult);
  expect(await getMismatches()).toEqual([]);
});

test("uses only a team's latest scoreboard", async () => {
  const earlier = aGame({ id: 22600499, date: '2027-01-11', tipTime: '2027-01-12T00:30:00.000Z' });
  await league.put(
    EARLIER_RESULTS,
    aScoreboardWithRecords(aGame(), '2-0', '0-1'),
    aScoreboardWithRecords(earlier, '9-9', '9-9'),
  );
  expect(await getMismatches()).toEqual([]);
});

test('ignores the scoreboard of a future day', async () => {
  const future = aGame({ date: '2027-01-14', tipTime: '2027-01-15T00:30:00.000Z' });
  await league.put(EARLIER_RESULTS, aScoreboardWithRecords(future, '1-0', '0-0'));
  expect(await getMismatches()).toEqual([]);
});

test('ignores an earlier season once a new one has begun', async () => {
  const lastSeason = aGame({ id: 22500501, date: '2026-01-12', tipTime: '2026-01-13T00:30:00Z' });
  await league.put(aScoreboardWithRecords(lastSeason, '20-10', '15-15'));
  expect(await getMismatches()).toHaveLength(2);
  await league.put(aSchedule(aGame()));
  expect(await getMismatches()).toEqual([]);
});

test.each([
  ['preseason', 12600001],
  ['playoff', 42600101],
  ['play-in', 52600101],
  ['Cup final', 62600001],
])('ignores the records beside a %s game', async (_, id) => {
  await league.put(EARLIER_RESULTS, aScoreboardWithRecords(aFinalGame({ id }), '1-0', '0-1'));
  expect(await getMismatches()).toEqual([]);
});

test('does not count the Cup final in a stored record', async () => {
  const cupFinal = aResultsFile(['0062600001', '2026-12-15', 'BOS', 'NYK', 102, 99]);
  await league.put(EARLIER_RESULTS, cupFinal, aScoreboardWithRecords(aGame(), '2-0', '0-1'));
  expect(await getMismatches()).toEqual([]);
});
