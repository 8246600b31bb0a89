import type { Score } from '@league/model';
import type { GamePoint, GameReport, Listing, Progress } from '@server/feed/gameReport';

export type Result = Score & Pick<Listing, 'date' | 'homeTeamId' | 'awayTeamId'>;

/**
 * All that the files have said of a game and that could still matter. The game is worked out from
 * this alone, which is why their order does not count. It is stored as JSON, so a change of its
 * shape needs a migration.
 */
export interface Evidence {
  /** The furthest report from each source for each date, in order of import. */
  reports: GameReport[];
  /** The latest league date on which the game was called off. */
  postponedOn?: string;
  result?: Result;
  /** How far the stored plays go. */
  plays?: { progress: Progress; endedAt: string | null };
}

export const NO_EVIDENCE: Evidence = { reports: [] };

/** Positive when `a` is further into the game. */
export function comparePoints(a: GamePoint, b: GamePoint): number {
  return a.period - b.period || Number(a.final) - Number(b.final) || b.secondsLeft - a.secondsLeft;
}

/** Whether the report's source has already told of a later point in the game. */
export function isOutdated({ source, progress }: GameReport, reports: GameReport[]): boolean {
  return reports.some((old) => old.source === source && comparePoints(old.progress, progress) > 0);
}

export function withReport(evidence: Evidence, report: GameReport): Evidence {
  const { date } = report.listing;
  const rivals = evidence.reports.filter(
    ({ source, listing }) => source === report.source && listing.date === date,
  );
  const reports = isOutdated(report, rivals)
    ? evidence.reports
    : [...evidence.reports.filter((old) => !rivals.includes(old)), report];
  const postpones = report.postponed && date > (evidence.postponedOn ?? '');
  return { ...evidence, reports, ...(postpones && { postponedOn: date }) };
}
