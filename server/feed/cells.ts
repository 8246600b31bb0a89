import { z } from 'zod';
import { foldName } from '@league/names';
import { gameId, shortText } from './fields';
import { teamIdNamed } from './teamNames';

/** A cell that `read` understands; undefined from it is refused with the complaint. */
export function cell<Value>(
  complaint: string,
  read: (text: string) => Value | undefined,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const value = read(text);
    if (value !== undefined) return value;
    context.addIssue(complaint);
    return z.NEVER;
  });
}

/** Drops case, spacing and punctuation, so that `Game ID` meets `game_id`. */
export function squash(text: string): string {
  return foldName(text).replaceAll(' ', '');
}

/** Undoes a spreadsheet's number format: `7.0` and `1,629,638`. */
export function plainDigits(text: string): string {
  const [, digits] = /^(\d+|\d{1,3}(?:[,.'\s]\d{3})+)(?:[.,]00?)?$/.exec(text) ?? [];
  return digits?.replace(/\D/g, '') ?? text;
}

export function isBlankOrZero(text = ''): boolean {
  return Number(plainDigits(text)) === 0;
}

export function wholeNumberCell(least: number, most: number): z.ZodType<number, string> {
  return cell(`is not a whole number from ${least} to ${most}`, (text) => {
    const digits = plainDigits(text);
    const value = /^\d+$/.test(digits) ? Number(digits) : NaN;
    return value >= least && value <= most ? value : undefined;
  });
}

export function choiceCell<const Choice extends string>(
  choices: readonly Choice[],
): z.ZodType<Choice, string> {
  const bySpelling = new Map(choices.map((choice) => [squash(choice), choice]));
  return cell(`is not one of ${choices.join(', ')}`, (text) => bySpelling.get(squash(text)));
}

export const filledCell = shortText.min(1);

/** Also reads an id that was saved as a number: `1610612738.0`. */
export function parseTeamId(text: string): number | undefined {
  return teamIdNamed(plainDigits(text));
}

export const teamCell = cell('is not the code or name of one of the 30 teams', parseTeamId);

export const gameIdCell = z.string().transform(plainDigits).pipe(gameId);

export const scoreCell = wholeNumberCell(0, 999);

/** `Marsh Jr., Eli` and `Eli Marsh, Jr.` both give `Eli Marsh Jr.`. */
export const playerNameCell = shortText.transform((text) => {
  const [last, ...first] = text.replace(/,\s*(?=(Jr|Sr|II|III|IV)\b)/, ' ').split(',');
  return [...first, last].join(' ').replace(/\s+/g, ' ').trim();
});
