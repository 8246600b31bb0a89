/** A mistake in a command's arguments. */
export class UsageError extends Error {}

/** Falls back on `code`, because an `AggregateError` from a failed connection has no message. */
export function getErrorMessage(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}
