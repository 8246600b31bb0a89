import { z } from 'zod';
import { plainDigits, teamCell, wholeNumberCell } from './cells';
import type { CsvRow } from './csvRows';
import type { CsvFormat } from './csvTable';
import { dateCell } from './dates';
import { gameId } from './fields';

const score = wholeNumberCell(0, 999);

export const RESULTS = {
  name: 'results file',
  row: z
    .object({
      game_id: z.string().transform(plainDigits).pipe(gameId),
      date: dateCell,
      away: teamCell,
      home: teamCell,
      away_score: score,
      home_score: score,
    })
    .refine((row) => row.home !== row.away, { path: ['home'], error: 'is also the away team' })
    .refine((row) => row.home_score !== row.away_score, {
      path: ['home_score'],
      error: 'equals away_score, but a game cannot end tied',
    }),
  key: ['game_id'],
  dates: { column: 'date' },
} satisfies CsvFormat;

export type ResultRow = CsvRow<typeof RESULTS> & {
  /** Set for a neutral-site game whose file does not say which of the two teams is `home`. */
  isHomeUnknown?: boolean;
};
