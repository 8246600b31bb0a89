import {
  aBoxScore,
  aDepthChartFile,
  aNewsFile,
  anInjuryReport,
  aResultsFile,
  aRosterFile,
} from '@test/fixtures/leagueFiles';
import { aFinalGame, DEN, GAME_ID } from '@test/fixtures/model';
import { setNow, setUpLeague } from './harness';
import { SAMPLES } from './samples';

const league = setUpLeague();

const MONDAY = '2027-01-11T15:00:00.000Z';
const TUESDAY = '2027-01-12T15:00:00.000Z';
const WEDNESDAY = '2027-01-13T15:00:00.000Z';
const NINE_DAYS_LATER = '2027-01-22T15:00:00.000Z';

beforeEach(() => void setNow(WEDNESDAY));

const createReport = (status: string, date = '2027-01-12') =>
  anInjuryReport([date, 'BOS', 'Marsh Jr., Eli', status, 'Knee']);
const createNews = (body: string, publishedAt = MONDAY) =>
  aNewsFile(['Trade', 'BOS', '', 'Picks swapped', body, publishedAt]);
/** Quill, whom `SAMPLES.rosters` has in Boston, plays for Denver on Tuesday night. */
const BOX_AFTER_TRADE = aBoxScore(aFinalGame({ awayTeamId: DEN }), [{ pts: 10 }]);

describe.each([
  ['roster', SAMPLES.rosters, aRosterFile(['BOS', 101, 'Marlon', 'Quill', '8', 'G'])],
  ['depth chart', SAMPLES.depthCharts, aDepthChartFile(['BOS', 'C', 1, 101])],
  ['injury report', createReport('Out'), createReport('Questionable')],
  ['news file', createNews('Two picks.'), createNews('One pick.')],
])('an older %s', (_, newerFile, olderFile) => {
  beforeEach(() => league.importFile(SAMPLES.rosters, { modifiedAt: '2027-01-01T00:00:00Z' }));

  it('is ignored as outdated after a newer one', async () => {
    await league.importFile(newerFile, { modifiedAt: TUESDAY });
    const expected = await league.served();
    const { outcome } = await league.importFile(olderFile, { modifiedAt: MONDAY });
    expect(outcome).toBe('outdated');
    expect(await league.served()).toEqual(expected);
  });

  it('does not block later files if it was imported with the clock ahead', async () => {
    setNow(NINE_DAYS_LATER);
    await league.put(olderFile);
    setNow(WEDNESDAY);
    expect(await league.importFile(newerFile)).toMatchObject({ outcome: 'imported' });
  });
});

describe('a rebuild nine days later', () => {
  async function importFiles() {
    await league.importFile(SAMPLES.rosters, { modifiedAt: MONDAY });
    await league.importFile(createReport('Out'), { modifiedAt: TUESDAY });
    await league.importFile(BOX_AFTER_TRADE, { modifiedAt: WEDNESDAY });
    return league.served();
  }

  it('gives the same data and update ids', async () => {
    const expected = await importFiles();
    await league.clear();
    setNow(NINE_DAYS_LATER);
    expect(await importFiles()).toEqual(expected);
  });

  it('keeps a traded player with his new team', async () => {
    setNow(NINE_DAYS_LATER);
    await importFiles();
    expect(await league.player()).toMatchObject({ teamId: DEN, onRoster: true });
  });
});

it('gives an injury the same id after its file’s time is truncated to seconds', async () => {
  await league.importFile(createReport('Out'), { modifiedAt: Date.parse(TUESDAY) + 789 });
  const [{ id }] = await league.updates();
  await league.clear();
  await league.importFile(createReport('Out'), { modifiedAt: TUESDAY });
  expect(await league.updates()).toMatchObject([{ id }]);
});

describe('a forced import', () => {
  it('of a roster does not undo a later trade', async () => {
    await league.importFile(SAMPLES.rosters, { modifiedAt: MONDAY });
    await league.put(BOX_AFTER_TRADE);
    await league.importFile(SAMPLES.rosters, { modifiedAt: MONDAY, force: true });
    expect((await league.player())?.teamId).toBe(DEN);
  });

  it('of a depth chart accepts a player who has since been traded', async () => {
    await league.importFile(SAMPLES.rosters, { modifiedAt: MONDAY });
    await league.put(BOX_AFTER_TRADE);
    await league.importFile(SAMPLES.depthCharts, { modifiedAt: MONDAY, force: true });
    expect(await league.rows('depthEntries')).toHaveLength(3);
  });

  it('of an older injury report changes nothing', async () => {
    await league.importFile(createReport('Out'), { modifiedAt: TUESDAY });
    await league.importFile(createReport('Probable'), { modifiedAt: MONDAY, force: true });
    expect(await league.updates()).toMatchObject([{ severity: 'Out', publishedAt: TUESDAY }]);
  });
});

it('reads a file again if an older parser version last read it', async () => {
  await league.importFile(SAMPLES.boxScore, { name: 'box' });
  const [{ digest }] = await league.rows('importedFiles');
  const olderDigest = digest.replace(/^\d+/, (version) => String(Number(version) - 1));
  await league.db().updateTable('importedFiles').set({ digest: olderDigest }).execute();
  const { outcome } = await league.importFile(SAMPLES.boxScore, { name: 'box' });
  expect(outcome).toBe('imported');
});

describe.each([
  ['result', (date: string) => aResultsFile([GAME_ID, date, 'BOS', 'NYK', 102, 99])],
  ['news item', (date: string) => createNews('', date)],
  ['injury row', (date: string) => createReport('Out', date)],
])('a %s', (_, createFile) => {
  it('dated two days ahead is imported', async () => {
    expect(await league.importFile(createFile('2027-01-15'))).toMatchObject({
      outcome: 'imported',
    });
  });

  it.each(['2027-01-16', '2027-01-23', '2052-01-13'])('dated %s is refused', async (date) => {
    await expect(league.put(createFile(date))).rejects.toThrow(
      `row 2: the date ${date} is more than 2 days ahead of the file's modification date, 2027-01-13`,
    );
  });

  it('dated ten days ahead is still refused nine days later', async () => {
    setNow(NINE_DAYS_LATER);
    const importing = league.importFile(createFile('2027-01-23'), { modifiedAt: WEDNESDAY });
    await expect(importing).rejects.toThrow('more than 2 days ahead');
  });
});
