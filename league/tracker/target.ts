import { z } from 'zod';

const MAX_TARGET = 200;

/** A target as a fan types it, with a point or a comma before the half. */
export const targetSchema = z
  .string()
  .trim()
  .min(1, 'Enter a target, such as 25 or 8.5.')
  // Three decimals are refused, since `1,000` reads two ways.
  .regex(/^-?(\d+[.,]?|\d*[.,]\d\d?)$/, 'Use a number, such as 25 or 8.5.')
  .transform((text) => Number(text.replace(',', '.')))
  .pipe(
    z
      .number()
      .positive('The target must be more than 0.')
      .max(MAX_TARGET, `The target can be ${MAX_TARGET} at most.`)
      .multipleOf(0.5, 'Use steps of 0.5, such as 8 or 8.5.'),
  );
