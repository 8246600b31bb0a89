import type { Snapshot } from '../db/read/snapshot';
import { findMissingBoxScores, findOverdueTips, findStalledGames } from './gameChecks';
import { findClockSkew, findEmptyDatabase, findRefusedFiles } from './importChecks';
import { truncateProblems, type Problem } from './problem';
import { findRecordMismatches } from './recordCheck';

export type { Problem };

type Check = (snapshot: Snapshot, now: number) => Promise<Problem[]>;

const CHECKS: readonly Check[] = [
  findEmptyDatabase,
  findClockSkew,
  findStalledGames,
  findOverdueTips,
  findMissingBoxScores,
  findRefusedFiles,
  findRecordMismatches,
];

/** Lists what is wrong with the stored league data at `now`, in epoch milliseconds. */
export async function findProblems(snapshot: Snapshot, now: number): Promise<Problem[]> {
  const problems: Problem[] = [];
  for (const check of CHECKS) problems.push(...truncateProblems(await check(snapshot, now)));
  return problems;
}
