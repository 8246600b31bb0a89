import { sql, type SqlBool } from 'kysely';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import { leagueDate } from '@league/calendar';
import { involvesAny, leader, SIDES } from '@league/game';
import { getGameIdRange, seasonOf } from '@league/gameId';
import type { Game, Team } from '@league/model';
import type { Result } from '@league/standings/record';
import { fullTeamName, teamById, TEAMS } from '@league/teams';
import type { Snapshot } from '../db/read/snapshot';
import type { GameReport, TeamRecord } from '../feed/gameReport';
import type { Problem } from './problem';

// About two weeks of games, in which every team plays.
const MAX_SCOREBOARD_GAMES = 100;

type StoredResult = Result & Pick<Game, 'id' | 'date'>;
type IdRange = [first: number, last: number];

interface RecordComparison {
  team: Team;
  date: string;
  scoreboardRecord: TeamRecord;
  storedRecord: TeamRecord;
}

/** Regular season only: in other games a scoreboard counts that series, round or preseason. */
async function readLatestSeasonIds(snapshot: Snapshot, today: string): Promise<IdRange | null> {
  const latest = await snapshot
    .selectFrom('games')
    .select('id')
    .where((eb) => eb.between('id', ...getGameIdRange('Regular')))
    .where('date', '<=', today)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest ? getGameIdRange('Regular', seasonOf(latest.id)) : null;
}

async function readRecentReports(
  snapshot: Snapshot,
  seasonIds: IdRange,
  today: string,
): Promise<GameReport[]> {
  const rows = await snapshot
    .selectFrom('games')
    .innerJoin('gameEvidence', 'gameEvidence.gameId', 'games.id')
    .select('evidence')
    .where((eb) => eb.between('gameEvidence.gameId', ...seasonIds))
    .where('date', '<=', today)
    .where(sql<SqlBool>`evidence @> '{"reports": [{"records": {}}]}'`)
    .orderBy('date', 'desc')
    .limit(MAX_SCOREBOARD_GAMES)
    .execute();
  // A future day's scoreboard cannot count the games that are still to be played before it.
  return rows
    .flatMap(({ evidence }) => evidence.reports)
    .filter(({ records, listing }) => records && listing.date <= today);
}

function readResults(snapshot: Snapshot, seasonIds: IdRange): Promise<StoredResult[]> {
  return snapshot
    .selectFrom('games')
    .select(['id', 'date', 'homeTeamId', 'awayTeamId', 'homeScore', 'awayScore'])
    .where((eb) => eb.between('id', ...seasonIds))
    .where('status', '=', 'Final')
    .execute();
}

function countRecord(teamId: number, results: StoredResult[]): TeamRecord {
  const played = results.filter((game) => involvesAny(game, [teamId]));
  const won = played.filter((game) => (leader(game) === 'home') === (game.homeTeamId === teamId));
  return { wins: won.length, losses: played.length - won.length };
}

function compareRecords(
  { records, listing }: GameReport,
  results: StoredResult[],
): RecordComparison[] {
  return SIDES.flatMap((side) => {
    const team = teamById(listing[`${side}TeamId`]);
    if (!team || !records) return [];
    const storedRecord = countRecord(team.id, results);
    return { team, date: listing.date, scoreboardRecord: records[side], storedRecord };
  });
}

function isConsistent({ scoreboardRecord, storedRecord }: RecordComparison): boolean {
  return isEqual(scoreboardRecord, storedRecord);
}

/** A scoreboard's records count a game only once it is Final, and sometimes minutes after that. */
function compareReport(report: GameReport, results: StoredResult[]): RecordComparison[] {
  const resultsToDate = results.filter(({ date }) => date <= report.listing.date);
  const earlierResults = resultsToDate.filter(({ id }) => id !== report.gameId);
  const beforeGame = compareRecords(report, earlierResults);
  if (!report.progress.final || beforeGame.every(isConsistent)) return beforeGame;
  return compareRecords(report, resultsToDate);
}

function formatRecord({ wins, losses }: TeamRecord): string {
  return `${wins}-${losses}`;
}

function toProblem({ team, date, scoreboardRecord, storedRecord }: RecordComparison): Problem {
  return {
    code: 'record-mismatch',
    message:
      `${fullTeamName(team)} (${team.abbreviation}) are ${formatRecord(scoreboardRecord)} on the ` +
      `scoreboard of ${date}, but ${formatRecord(storedRecord)} by the stored results. ` +
      "Import the season's complete, correct results.",
  };
}

/** Compares each team's record on its latest scoreboard with the stored results up to that game. */
export async function findRecordMismatches(snapshot: Snapshot, now: number): Promise<Problem[]> {
  const today = leagueDate(now);
  const seasonIds = await readLatestSeasonIds(snapshot, today);
  if (!seasonIds) return [];
  const reports = await readRecentReports(snapshot, seasonIds, today);
  const results = await readResults(snapshot, seasonIds);

  const comparisons = TEAMS.flatMap((team) => {
    const teamReports = reports.filter(({ listing }) => involvesAny(listing, [team.id]));
    const latestReport = maxBy(teamReports, ({ listing }) => listing.date);
    if (!latestReport) return [];
    return compareReport(latestReport, results).filter((comparison) => comparison.team === team);
  });
  return comparisons.filter((comparison) => !isConsistent(comparison)).map(toProblem);
}
