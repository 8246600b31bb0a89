import { teamById } from '@league/teams';
import { removeGame, removeInjuries, removeUpdate } from '@server/repair/remove';
import { aBoxScore, anInjuryReport, aRosterFile } from '@test/fixtures/leagueFiles';
import { aFinalGame, BOS, DEN, GAME_ID } from '@test/fixtures/model';
import { setNow, setUpLeague } from './harness';

const league = setUpLeague();

interface DatedFile {
  text: string;
  modifiedAt: string;
}

const createFile = (day: number, text: string) => ({
  text,
  modifiedAt: `2027-01-${day}T15:00:00Z`,
});
const createRoster = (day: number, team: string) =>
  createFile(day, aRosterFile([team, 101, 'Marlon', 'Quill', '7', 'G']));
const createReport = (day: number, team: string, status = 'Out') =>
  createFile(day, anInjuryReport([`2027-01-${day}`, team, 'Quill, Marlon', status, 'Knee']));
const createEmptyReport = (day: number, team: string) =>
  createFile(day, anInjuryReport([`2027-01-${day}`, team, '', '', 'ALL PLAYERS AVAILABLE']));

const BOSTON_FILES = [createRoster(10, 'BOS'), createReport(11, 'BOS')];
const DENVER_ROSTER = createRoster(13, 'DEN');
const DENVER_BOX_SCORE = createFile(13, aBoxScore(aFinalGame({ awayTeamId: DEN }), [{}]));

async function importFiles(...files: DatedFile[]) {
  for (const { text, modifiedAt } of files) await league.importFile(text, { modifiedAt });
  return league.updates();
}

beforeEach(() => void setNow('2027-02-01T00:00:00Z'));

describe('the injury of a player who changes team', () => {
  it.each([
    ['roster', DENVER_ROSTER],
    ['box score', DENVER_BOX_SCORE],
  ])('follows a later %s with the same id and time', async (_, file) => {
    const [injury] = await importFiles(...BOSTON_FILES);
    expect(await importFiles(file)).toEqual([{ ...injury, teamId: DEN }]);
  });

  it('is published as a change of the updates', async () => {
    await importFiles(...BOSTON_FILES);
    const before = await league.topics();
    await importFiles(DENVER_ROSTER);
    expect((await league.topics()).updates).not.toBe(before.updates);
  });

  it('stays with the team of a report that is later than the roster', async () => {
    expect(await importFiles(DENVER_ROSTER, createReport(14, 'BOS'))).toMatchObject([
      { teamId: BOS },
    ]);
  });

  it('is not restored by a newer roster after the new team has cleared it', async () => {
    await importFiles(...BOSTON_FILES, DENVER_ROSTER, createEmptyReport(14, 'DEN'));
    expect(await importFiles(createRoster(15, 'DEN'))).toEqual([]);
  });

  it("is not restored when the old team's report is read again", async () => {
    await importFiles(...BOSTON_FILES, DENVER_ROSTER, createEmptyReport(14, 'DEN'));
    expect(await importFiles(createRoster(15, 'DEN'), ...BOSTON_FILES)).toEqual([]);
  });

  it('is not cleared by a newer roster after the old team has omitted it', async () => {
    await importFiles(...BOSTON_FILES, DENVER_ROSTER, createEmptyReport(14, 'BOS'));
    expect(await importFiles(createRoster(15, 'DEN'))).toMatchObject([{ teamId: DEN }]);
  });

  it('keeps its id if the new team lists it within a week of the old team omitting it', async () => {
    const [injury] = await importFiles(...BOSTON_FILES);
    await importFiles(createEmptyReport(12, 'BOS'));
    expect(await importFiles(createReport(19, 'DEN'))).toEqual([{ ...injury, teamId: DEN }]);
  });

  it.each([
    ['the new team lists it over a week later', createReport(20, 'DEN')],
    ['the new team changes its severity', createReport(13, 'DEN', 'Doubtful')],
    ['the old team lists it again', createReport(13, 'BOS')],
  ])('is a new item if it was omitted and %s', async (_, report) => {
    const [injury] = await importFiles(...BOSTON_FILES);
    const [relisted] = await importFiles(createEmptyReport(12, 'BOS'), report);
    expect(relisted.id).not.toBe(injury.id);
  });

  it('moves back when the box score that moved it is removed', async () => {
    const expected = await importFiles(...BOSTON_FILES);
    await importFiles(DENVER_BOX_SCORE);
    await removeGame(league.db(), GAME_ID);
    expect(await league.updates()).toEqual(expected);
  });

  it('stays removed after `remove update`', async () => {
    const [{ id }] = await importFiles(...BOSTON_FILES);
    await removeUpdate(league.db(), id);
    expect(await importFiles(DENVER_ROSTER)).toEqual([]);
  });

  it.each([
    ['old', BOS],
    ['new', DEN],
  ])('stays removed after `remove injuries` for the %s team', async (_, teamId) => {
    await importFiles(...BOSTON_FILES, createEmptyReport(12, 'DEN'), DENVER_ROSTER);
    await removeInjuries(league.db(), teamById(teamId)!);
    expect(await league.updates()).toEqual([]);
    expect(await importFiles(createRoster(15, 'DEN'))).toEqual([]);
  });
});

describe.each([
  ['the old team omits him before the move', [createEmptyReport(12, 'BOS')], []],
  ['the old team omits him after the move', [createEmptyReport(14, 'BOS')], [DEN]],
  ['the old team calls him available', [createReport(14, 'BOS', 'Available')], []],
  ['the new team omits him before the move', [createEmptyReport(12, 'DEN')], [DEN]],
  ['the new team omits him after the move', [createEmptyReport(14, 'DEN')], []],
  [
    'the new team takes the listing over',
    [createEmptyReport(14, 'BOS'), createReport(15, 'DEN')],
    [DEN],
  ],
])('when %s', (_, reports, expectedTeamIds) => {
  it('the result is the same wherever the new roster comes in the import order', async () => {
    const files = [...BOSTON_FILES, ...reports];
    const expected = await importFiles(...files, DENVER_ROSTER);
    expect(expected.map(({ teamId }) => teamId)).toEqual(expectedTeamIds);

    for (const index of files.keys()) {
      await league.clear();
      const reordered = [...files.slice(0, index), DENVER_ROSTER, ...files.slice(index)];
      expect(await importFiles(...reordered)).toEqual(expected);
    }
  });
});
