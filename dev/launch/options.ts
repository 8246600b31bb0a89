import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

const USAGE = 'npm run dev -- --replay DIR [--date YYYY-MM-DD] [--speed N]';
const BAD_SPEED = '--speed must be a number from 0.1 to 1000';

const optionsSchema = z
  .object({
    replay: z.string().min(1, '--replay needs a folder').optional(),
    date: z.iso.date('--date must be a date such as 2025-02-05').optional(),
    speed: z.coerce.number(BAD_SPEED).min(0.1, BAD_SPEED).max(1000, BAD_SPEED).optional(),
  })
  .refine(
    ({ replay, date, speed }) => replay || !(date || speed),
    '--date and --speed need --replay',
  );

export type Options = z.infer<typeof optionsSchema>;

function misuse(problem = ''): Error {
  return new Error(`${problem} (usage: ${USAGE}).`);
}

function readFlags(args: string[]): unknown {
  const text = { type: 'string' } as const;
  try {
    return parseArgs({ args, options: { replay: text, date: text, speed: text } }).values;
  } catch (error) {
    throw misuse((error as Error).message.split(/\.\s/)[0]);
  }
}

export function readOptions(args: string[]): Options {
  const { data, error } = optionsSchema.safeParse(readFlags(args));
  if (error) throw misuse(error.issues[0]?.message);
  // npm runs scripts from the project's root, and keeps where the command was typed in INIT_CWD.
  return { ...data, replay: data.replay && path.resolve(process.env.INIT_CWD ?? '', data.replay) };
}
