import { z } from 'zod';
import { isOtherLeagueGameId } from './otherLeagues';

// PostgreSQL can store neither.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export function textUpTo(length: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(length, `is longer than ${length} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'holds a character that is not text');
}

export function blankOr<Value>(filled: z.ZodType<Value, string>): z.ZodType<Value | null, string> {
  return z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(filled.nullable());
}

/** For a supplementary field: a null or invalid value counts as absent, and the file still imports. */
export function ignoreIfInvalid<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

export const shortText = textUpTo(100);
export const id = z.int32().nonnegative();
export const count = z.int().min(0).max(999);
export const period = z.int().min(0).max(20);

/** Spreadsheets drop the leading zeros. */
export const gameId = z
  .string()
  .refine(
    (text) => !isOtherLeagueGameId(text),
    "is a WNBA, G League or Summer League id, so this is another league's file",
  )
  .regex(/^(00)?[1-9]\d{7}$/, 'is not a game id such as 0022400740')
  .transform(Number);

/** Null for the far-off years that the league uses as placeholders. */
export const instant = z.iso
  .datetime({ offset: true, error: 'is not a time such as 2025-02-08T03:00:00Z' })
  .transform((text) => (text > '1946' && text < '2200' ? new Date(text).toISOString() : null));

const DURATION = /^(?:PT(\d{1,3})M(?:([0-6]?\d(?:\.\d+)?)S)?)?$/;

/** A clock or a player's minutes, in seconds. Blank is 0. */
export const duration = z
  .string()
  .trim()
  .regex(DURATION, 'is not a clock such as PT04M12.00S')
  .transform((text) => {
    const [, minutes = 0, seconds = 0] = DURATION.exec(text) ?? [];
    return Number(minutes) * 60 + Number(seconds);
  });

/**
 * Checks the length first and stops at the first invalid item, whereas `z.array` would collect
 * the issues of every item of a huge list.
 */
export function listOf<Item extends z.ZodType>(
  item: Item,
  maxLength: number,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z
    .custom<z.input<Item>[]>(Array.isArray, 'is not a list')
    .refine((list) => list.length <= maxLength, `has more than ${maxLength} items`)
    .transform((list, context) => {
      const items: z.output<Item>[] = [];
      for (const [index, value] of list.entries()) {
        const result = item.safeParse(value);
        if (!result.success) {
          const { path, message } = result.error.issues[0]!;
          context.addIssue({ code: 'custom', path: [index, ...path], message });
          return z.NEVER;
        }
        items.push(result.data);
      }
      return items;
    });
}
