import { aBoxScore, aResultsFile, aSchedule } from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame, BOS, GAME_ID, NYK, TIP } from '@test/fixtures/model';
import { setNow, setUpLeague } from './harness';

const league = setUpLeague();
beforeEach(() => void setNow('2027-01-21T12:00:00Z'));

const createResult = ({ date = '2027-01-12', awayScore = 110, homeScore = 104 } = {}) =>
  aResultsFile([GAME_ID, date, 'BOS', 'NYK', awayScore, homeScore]);

const FINAL = { status: 'Final', clock: '', awayScore: 110, homeScore: 104 };

describe('a results row', () => {
  it('ends a live game without losing its tip time', async () => {
    await league.put(aBoxScore(aLiveGame()), createResult());
    expect(await league.game()).toMatchObject({ ...FINAL, period: 4, tipTime: TIP });
  });

  it('holds against a later live file with fewer points', async () => {
    await league.put(createResult(), aBoxScore(aLiveGame({ period: 5 })));
    expect(await league.game()).toMatchObject(FINAL);
  });

  it('gives way to a newer file with over three more points', async () => {
    await league.put(createResult({ awayScore: 50, homeScore: 48 }), aBoxScore(aLiveGame()));
    expect(await league.game()).toMatchObject({ status: 'Live', awayScore: 71 });
  });

  it('corrects an older file with too many points', async () => {
    await league.put(aBoxScore(aFinalGame({ awayScore: 210 })), createResult());
    expect(await league.game()).toMatchObject(FINAL);
  });

  it('takes no overtime from a file with a wrong period', async () => {
    const wrongPeriod = aLiveGame({ period: 9, awayScore: 17, homeScore: 14 });
    await league.put(aBoxScore(wrongPeriod), createResult());
    expect(await league.game()).toMatchObject({ period: 4, periodScores: { away: [], home: [] } });
  });

  it('keeps the overtime that a live file had reached', async () => {
    const overtime = aLiveGame({
      period: 5,
      awayScore: 102,
      homeScore: 100,
      periodScores: { away: [25, 25, 25, 25, 2], home: [30, 20, 25, 25, 0] },
    });
    await league.put(aBoxScore(overtime), createResult());
    expect(await league.game()).toMatchObject({ ...FINAL, period: 5 });
  });

  it('is outdated by a row from a newer file', async () => {
    await league.put(createResult());
    const older = createResult({ awayScore: 111 });
    const { outcome } = await league.importFile(older, { modifiedAt: '2027-01-20T12:00:00Z' });
    expect(outcome).toBe('outdated');
    expect(await league.game()).toMatchObject(FINAL);
  });

  it('drops a tip time from another date', async () => {
    await league.put(aSchedule(aGame()), createResult({ date: '2027-01-20' }));
    expect(await league.game()).toMatchObject({ date: '2027-01-20', tipTime: null });
  });

  it('relocates a game whose teams it lists the other way round', async () => {
    const relocated = aResultsFile([GAME_ID, '2027-01-12', 'NYK', 'BOS', 104, 110]);
    await league.put(aSchedule(aGame()), relocated);
    expect(await league.game()).toMatchObject({ homeTeamId: BOS, homeScore: 110, awayTeamId: NYK });
  });

  it('is refused with its whole file when the id is another pairing’s', async () => {
    await league.put(aSchedule(aGame()));
    const results = aResultsFile(
      [22600001, '2026-10-20', 'MIA', 'CHI', 99, 98],
      [GAME_ID, '2027-01-12', 'DEN', 'LAL', 110, 104],
    );
    await expect(league.put(results)).rejects.toThrow(
      'row 3: the league lists game 0022600501 as BOS at NYK',
    );
    expect(await league.rows('games')).toMatchObject([{ status: 'Scheduled' }]);
  });
});

describe('a neutral-site game whose file names no home team', () => {
  const createTeamGames = (rows: string[]) =>
    ['GAME_ID,GAME_DATE,TEAM_ID,MATCHUP,PTS', ...rows].join('\n');
  const ROWS = [
    `0022600501,2027-01-12,${BOS},BOS @ NYK,110`,
    `0022600501,2027-01-12,${NYK},NYK @ BOS,104`,
  ];

  it.each([[ROWS], [[...ROWS].reverse()]])(
    'takes its home team from the schedule',
    async (rows) => {
      await league.put(aSchedule(aGame()), createTeamGames(rows));
      expect(await league.game()).toMatchObject({ ...FINAL, homeTeamId: NYK, tipTime: TIP });
    },
  );

  it('is counted as skipped with no schedule', async () => {
    const { skippedRowCounts } = await league.importFile(createTeamGames(ROWS));
    expect(skippedRowCounts).toEqual({ 'no known home team': 2 });
    expect(await league.game()).toBeUndefined();
  });
});
