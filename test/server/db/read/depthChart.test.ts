import { readdir, readFile } from 'node:fs/promises';
import uniqBy from 'lodash/uniqBy';
import { teamById, TEAMS } from '@league/teams';
import { inSnapshot } from '@server/db/read/snapshot';
import { readTeam } from '@server/db/read/teams';
import { aBoxScore, aDepthChartFile, aResultsFile, aRosterFile } from '@test/fixtures/leagueFiles';
import { aFinalGame, aLiveGame, BOS, GAME_ID, teamId } from '@test/fixtures/model';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { setNow, setUpLeague } from '@test/importer/harness';

const league = setUpLeague();

const QUILL = [101, 'Marlon', 'Quill', '7', 'G'];
const MARSH = [102, 'Eli', 'Marsh', '0', 'C'];
const ROWS = [{ position: 'SG' }, { playerId: 102, starter: false }];

const getTeam = (id = BOS) =>
  inSnapshot(league.db(), (snapshot) => readTeam(snapshot, teamById(id)!));

describe('the depth chart of a team', () => {
  beforeEach(async () => {
    setNow('2027-01-14T00:00:00Z');
    const roster = aRosterFile(['BOS', ...QUILL], ['BOS', ...MARSH]);
    await league.importFile(roster, { modifiedAt: '2027-01-01' });
  });

  it('is derived from final box scores if none is imported', async () => {
    await league.put(aBoxScore(aFinalGame(), ROWS));
    expect(await getTeam()).toMatchObject({
      depthChartDerived: true,
      depthChart: [
        { teamId: BOS, position: 'C', order: 1, playerId: 102 },
        { teamId: BOS, position: 'SG', order: 1, playerId: 101 },
      ],
    });
  });

  it('is the imported one if there is one', async () => {
    await league.put(aBoxScore(aFinalGame(), ROWS), aDepthChartFile(['BOS', 'PG', 1, 101]));
    const { depthChart, depthChartDerived } = await getTeam();
    expect(depthChart).toMatchObject([{ position: 'PG' }]);
    expect(depthChartDerived).toBeUndefined();
  });

  it('is not derived from a box score that trails its final result', async () => {
    const result = aResultsFile([GAME_ID, '2027-01-12', 'BOS', 'NYK', 102, 99]);
    await league.put(aBoxScore(aLiveGame(), ROWS), result);
    expect(await getTeam()).toMatchObject({ depthChart: [], depthChartDerived: undefined });
  });

  it('omits a player who has since changed team', async () => {
    await league.put(aBoxScore(aFinalGame(), ROWS), aRosterFile(['DEN', ...QUILL]));
    expect((await getTeam()).depthChart).toMatchObject([{ playerId: 102 }]);
  });
});

describeRecorded('after the week of the 2025 trade deadline', () => {
  let replies: Awaited<ReturnType<typeof getTeam>>[];

  beforeAll(async () => {
    await league.clear();
    const rosters = await readFile(recordedPath('rosters.csv'));
    await league.importFile(rosters, { modifiedAt: '2025-01-01' });
    const fileNames = await readdir(recordedPath('games'));
    for (const name of fileNames.filter((each) => each.startsWith('boxscore_00224'))) {
      await league.put(await readFile(recordedPath('games', name)));
    }
    replies = await Promise.all(TEAMS.map(({ id }) => getTeam(id)));
  });

  it('every team has five starters', () => {
    for (const { depthChart } of replies) {
      expect(depthChart.filter(({ order }) => order === 1)).toHaveLength(5);
    }
  });

  it('no player is listed twice', () => {
    const entries = replies.flatMap(({ depthChart }) => depthChart);
    expect(uniqBy(entries, 'playerId')).toEqual(entries);
  });

  it.each([
    ['BOS', 'C', ['Porziņģis', 'Kornet', 'Queta']],
    ['SAC', 'C', ['Sabonis', 'Valančiūnas']],
    ['SAS', 'PG', ['Paul', 'Castle']],
  ])('%s at %s has %j', (code, position, expected) => {
    const { depthChart, roster } = replies.find(({ team }) => team.id === teamId(code))!;
    const lastNames = depthChart
      .filter((entry) => entry.position === position)
      .map(({ playerId }) => roster.find(({ id }) => id === playerId)?.lastName);
    expect(lastNames).toEqual(expected);
  });
});
