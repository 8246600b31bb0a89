import partition from 'lodash/partition';
import type { Score } from '@league/model';
import type { TeamPoints } from '@server/db/schema';
import type { GameReport, Listing, Progress } from '@server/feed/gameReport';
import { compareGameTimes, compareProgress } from './progress';
import { isOlderThan, type SourceFile } from './sourceFile';

/** How far the game had got according to a file modified at `fileTime`. */
export interface Observation {
  progress: Progress;
  fileTime: number;
}

export interface StoredReport extends GameReport, Observation {}

export interface Result extends Score, Pick<Listing, 'date' | 'homeTeamId' | 'awayTeamId'> {
  fileTime: number;
}

/** Identifies one of a game's rows in the `playerGames` table, and that row's content. */
export interface PlayerGamesSource {
  teamPoints: TeamPoints;
  digest: string;
}

/**
 * What the files state about one game. The game's row is derived from this, so it can move in any
 * direction, or be deleted, when the evidence changes. It is stored as JSON: a change of shape
 * needs a migration.
 */
export interface Evidence {
  /** In import order: one schedule report, and one scoreboard and box score report per date. */
  reports: StoredReport[];
  /** The latest report that postponed, suspended or cancelled the game. */
  postponement?: StoredReport;
  result?: Result;
  /** The source of the stored box score details, until there are `lines`. */
  preGameBoxScore?: Observation;
  /** The source of the stored lines and box score details. */
  lines?: Observation;
  /** The source of the stored lines, instead of `lines`. */
  playerGames?: PlayerGamesSource & { periodCount: number };
  /** The source of the stored plays. */
  plays?: Observation & { endedAt: string | null };
}

export const NO_EVIDENCE: Evidence = { reports: [] };

/** Whether `progress`, read from `file`, replaces what a file of the same kind has `stored`. */
export function supersedes(progress: Progress, file: SourceFile, stored?: Observation): boolean {
  if (!stored) return true;
  const isCorrection = compareGameTimes(progress, stored.progress) === 0;
  if (isCorrection) return !isOlderThan(file, stored.fileTime);
  return compareProgress(progress, stored.progress) > 0;
}

/** A schedule covers every date, whereas the other files cover only their own. */
function getReportKey({ source, listing }: GameReport): string {
  return source === 'schedule' ? source : `${source} ${listing.date}`;
}

function supersedesPostponement(
  report: GameReport,
  file: SourceFile,
  stored?: StoredReport,
): boolean {
  if (!stored) return true;
  if (report.listing.date > stored.listing.date) return true;
  const coversStoredDate =
    report.source === 'schedule' || report.listing.date === stored.listing.date;
  return coversStoredDate && !isOlderThan(file, stored.fileTime);
}

/** Returns `evidence` with the report, or undefined if the report is outdated. */
export function addReport(
  evidence: Evidence,
  gameReport: GameReport,
  file: SourceFile,
): Evidence | undefined {
  const report = { ...gameReport, fileTime: file.time };
  if (report.withdrawal === 'Postponed' || report.withdrawal === 'Cancelled') {
    const isCurrent = supersedesPostponement(report, file, evidence.postponement);
    return isCurrent ? { ...evidence, postponement: report } : undefined;
  }

  const [sameKey, others] = partition(
    evidence.reports,
    (stored) => getReportKey(stored) === getReportKey(report),
  );
  const isCurrent = sameKey.every((stored) => supersedes(report.progress, file, stored));
  return isCurrent ? { ...evidence, reports: [...others, report] } : undefined;
}

/** Returns the modification time of the newest file in `evidence`. */
export function getLatestFileTime({ reports, postponement, result, plays }: Evidence): number {
  const sources = [...reports, postponement, result, plays];
  return Math.max(...sources.map((source) => source?.fileTime ?? 0));
}

/** Returns `evidence` with no file time later than `maxTime`. */
export function capFileTimes(evidence: Evidence, maxTime: number): Evidence {
  const { reports, postponement, result, preGameBoxScore, lines, plays } = evidence;
  function capFileTime<Source extends { fileTime: number }>(source: Source): Source {
    return { ...source, fileTime: Math.min(source.fileTime, maxTime) };
  }
  return {
    ...evidence,
    reports: reports.map(capFileTime),
    postponement: postponement && capFileTime(postponement),
    result: result && capFileTime(result),
    preGameBoxScore: preGameBoxScore && capFileTime(preGameBoxScore),
    lines: lines && capFileTime(lines),
    plays: plays && capFileTime(plays),
  };
}
