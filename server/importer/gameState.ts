import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import { formatClock, REGULATION_PERIODS } from '@league/clock';
import type { BoxScoreTime, Game, GameStatus, Score } from '@league/model';
import type { GamesTable } from '@server/db/schema';
import { NOT_STARTED, type GamePoint, type Listing, type Progress } from '@server/feed/gameReport';
import type { Evidence, Observation, Result, StoredReport } from './evidence';
import { compareGameTimes, compareProgress, hasClearlyMorePoints } from './progress';

export type GameState = Listing &
  Score &
  Pick<GamesTable, 'status' | 'statusNote' | 'period' | 'clock' | 'periodScores' | 'boxScoreAt'>;

type Teams = Pick<Game, 'homeTeamId' | 'awayTeamId'>;

const SOURCE_PRIORITY = { schedule: 0, playByPlay: 1, scoreboard: 2, boxScore: 3 };
const LAST_PERIOD_OF_FIRST_HALF = 2;
const NO_GUESTS = {
  homeTeamName: null,
  awayTeamName: null,
  homeTeamCode: null,
  awayTeamCode: null,
};

interface Candidate extends Observation {
  source: keyof typeof SOURCE_PRIORITY;
}

export function hasSameTeams(a: Teams, b: Teams): boolean {
  return a.homeTeamId === b.homeTeamId && a.awayTeamId === b.awayTeamId;
}

/** Ranks by points, then game time, then source, then file time. */
function selectFurthest<T extends Candidate>(candidates: readonly T[]): T | undefined {
  return candidates
    .filter(
      (each) => !candidates.some((other) => hasClearlyMorePoints(other.progress, each.progress)),
    )
    .sort(
      (a, b) =>
        compareGameTimes(a.progress, b.progress) ||
        SOURCE_PRIORITY[a.source] - SOURCE_PRIORITY[b.source] ||
        a.fileTime - b.fileTime,
    )
    .at(-1);
}

/** Returns the report that sets the date and teams: the newest file until the game starts. */
export function selectListingReport(reports: readonly StoredReport[]): StoredReport | undefined {
  return (
    selectFurthest(reports.filter(({ progress }) => progress.period > 0)) ??
    sortBy(reports, 'fileTime', ({ source }) => SOURCE_PRIORITY[source]).at(-1)
  );
}

/** Plays count only once they end the game, so a live score always matches its box or scoreboard. */
function getCandidates({ reports, plays }: Evidence): Candidate[] {
  return plays?.progress.final ? [...reports, { ...plays, source: 'playByPlay' }] : reports;
}

function deriveProgress(evidence: Evidence): Progress {
  return selectFurthest(getCandidates(evidence))?.progress ?? NOT_STARTED;
}

/** Schedules and results have no period scores, so those may come from a file that trails. */
function derivePeriodScores(evidence: Evidence, game: Progress): Game['periodScores'] {
  const candidates = getCandidates(evidence).filter(
    ({ source, progress }) => source !== 'schedule' && progress.period <= game.period,
  );
  const known = selectFurthest(candidates)?.progress ?? NOT_STARTED;
  const isComplete = known.final
    ? !hasClearlyMorePoints(game, known)
    : known.homeScore === game.homeScore && known.awayScore === game.awayScore;
  const isBetweenPeriods = !known.final && known.secondsLeft === 0 && known.period < game.period;
  if (isComplete || isBetweenPeriods) return known.periodScores;
  return mapValues(known.periodScores, (scores) => scores.slice(0, known.period - 1));
}

function deriveBoxScoreTime({ lines, playerGames }: Evidence, game: Progress): BoxScoreTime | null {
  if (playerGames) {
    return { period: Math.max(game.period, playerGames.periodCount), clock: '', final: true };
  }
  if (!lines) return null;
  const { period, secondsLeft } = lines.progress;
  // A box score that declared the game over too early trails it like any other.
  const final = lines.progress.final && game.final && !hasClearlyMorePoints(game, lines.progress);
  return { period, clock: final ? '' : formatClock(secondsLeft), final };
}

function deriveStatus({ period, final, secondsLeft }: GamePoint): GameStatus {
  if (final) return 'Final';
  if (period === 0) return 'Scheduled';
  return period === LAST_PERIOD_OF_FIRST_HALF && secondsLeft === 0 ? 'Halftime' : 'Live';
}

function createState(listing: Listing, progress: Progress, evidence: Evidence): GameState {
  const { period, final, secondsLeft, homeScore, awayScore } = progress;
  return {
    ...listing,
    status: deriveStatus(progress),
    statusNote: null,
    period,
    clock: final || period === 0 ? '' : formatClock(secondsLeft),
    homeScore,
    awayScore,
    periodScores: derivePeriodScores(evidence, progress),
    boxScoreAt: deriveBoxScoreTime(evidence, progress),
  };
}

/** Whether a newer file shows that play went on after `result`. */
export function isResultOverruled(result: Result, evidence: Evidence): boolean {
  return getCandidates(evidence).some(
    ({ progress, fileTime }) =>
      fileTime >= result.fileTime && hasClearlyMorePoints(progress, result),
  );
}

/** A result has no period. A trailing file proves overtime only if its regulation ended tied. */
function deriveResultPeriod(result: Result, known: Progress): number {
  const { home, away } = mapValues(known.periodScores, (scores) =>
    sum(scores.slice(0, REGULATION_PERIODS)),
  );
  const isPlausible = home === away || !hasClearlyMorePoints(result, known);
  return isPlausible ? Math.max(known.period, REGULATION_PERIODS) : REGULATION_PERIODS;
}

function deriveResultState(result: Result, allEvidence: Evidence): GameState {
  const { date, homeTeamId, awayTeamId, homeScore, awayScore } = result;
  const reports = allEvidence.reports.filter(({ listing }) => hasSameTeams(listing, result));
  const evidence = { ...allEvidence, reports };
  const sameDateReport = selectListingReport(
    reports.filter(({ listing }) => listing.date === date),
  );
  const tipTime = sameDateReport?.listing.tipTime ?? null;
  const period = deriveResultPeriod(result, deriveProgress(evidence));
  return createState(
    { date, tipTime, homeTeamId, awayTeamId, ...NO_GUESTS },
    { ...NOT_STARTED, period, final: true, homeScore, awayScore },
    evidence,
  );
}

/** Whether `report` gives the game another date, or shows play after the postponement. */
function liftsPostponement(report: StoredReport, postponement: StoredReport): boolean {
  if (report.progress.final || report.listing.date > postponement.listing.date) return true;
  if (report.fileTime < postponement.fileTime) return false;
  const isMovedEarlier =
    report.source === 'schedule' && report.listing.date < postponement.listing.date;
  return isMovedEarlier || compareProgress(report.progress, postponement.progress) > 0;
}

function derivePostponedState(postponement: StoredReport, storedEvidence: Evidence): GameState {
  const evidence = { ...storedEvidence, reports: [...storedEvidence.reports, postponement] };
  const state = createState(postponement.listing, deriveProgress(evidence), evidence);
  if (state.status === 'Final') return state;

  const postponed = { ...state, status: 'Postponed', clock: '' } as const;
  if (postponement.withdrawal === 'Cancelled') return { ...postponed, statusNote: 'Cancelled' };
  return state.period > 0 ? { ...postponed, statusNote: 'Suspended' } : postponed;
}

/** Returns undefined while no file has named the game's teams. */
export function deriveGameState(evidence: Evidence): GameState | undefined {
  const { result, postponement } = evidence;
  if (result && !isResultOverruled(result, evidence)) return deriveResultState(result, evidence);

  const reports = evidence.reports.filter(
    (report) => !postponement || liftsPostponement(report, postponement),
  );
  const listingReport = selectListingReport(reports);
  if (!listingReport) return postponement && derivePostponedState(postponement, evidence);
  const activeEvidence = { ...evidence, reports };
  return createState(listingReport.listing, deriveProgress(activeEvidence), activeEvidence);
}
