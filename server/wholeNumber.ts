import { z } from 'zod';

/** Digits alone: `Number` would also take a blank, `1e3` and `0x10`. */
export function wholeNumber(least: number, most: number): z.ZodType<number, string> {
  const error = `must be a whole number from ${least} to ${most}`;
  return z
    .string(error)
    .regex(/^\d+$/, error)
    .pipe(z.coerce.number<string>(error).min(least, error).max(most, error));
}
