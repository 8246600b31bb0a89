/** At `revision`, the list changed at position `from`, and perhaps after it. */
export interface PlayEdit {
  revision: number;
  from: number;
}

/** An edit covers all earlier ones further down the list, so the log never outgrows the list. */
export function withEdit(edits: readonly PlayEdit[], edit: PlayEdit): PlayEdit[] {
  return [...edits.filter(({ from }) => from < edit.from), edit];
}

/** How many plays at the start of the list are as they were at an earlier revision. */
export function playsUnchangedSince(
  { plays, edits }: { plays: readonly unknown[]; edits: readonly PlayEdit[] },
  since: number,
): number {
  return edits.find(({ revision }) => revision > since)?.from ?? plays.length;
}
