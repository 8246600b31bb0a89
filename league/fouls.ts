const FOUL_LIMIT = 6;

export type FoulStatus = 'FoulTrouble' | 'FouledOut';

/** Foul trouble is more fouls than the number of `period`, or one short of the limit. */
export function getFoulStatus(foulCount: number, period: number): FoulStatus | undefined {
  if (foulCount >= FOUL_LIMIT) return 'FouledOut';
  return foulCount > period || foulCount === FOUL_LIMIT - 1 ? 'FoulTrouble' : undefined;
}
