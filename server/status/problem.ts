export interface Problem {
  code:
    | 'empty-database'
    | 'clock-ahead'
    | 'stalled-game'
    | 'overdue-tip'
    | 'missing-box-score'
    | 'refused-file'
    | 'record-mismatch';
  /** Names the game, team or file, and says what the operator should do. */
  message: string;
}

/** The number of games in a full night. */
const MAX_PROBLEMS_PER_CODE = 15;

/** Truncates `problems`, which share one code, and appends an entry that counts the rest. */
export function truncateProblems(problems: Problem[]): Problem[] {
  const firstOmitted = problems[MAX_PROBLEMS_PER_CODE];
  if (!firstOmitted) return problems;
  const omittedCount = problems.length - MAX_PROBLEMS_PER_CODE;
  return [
    ...problems.slice(0, MAX_PROBLEMS_PER_CODE),
    { code: firstOmitted.code, message: `Not listed: ${omittedCount} more of this kind.` },
  ];
}
