import { z } from 'zod';
import { SEVERITIES } from '@league/model';
import { choiceCell, playerNameCell, squash, teamCell } from './cells';
import type { CsvRow } from './csvRows';
import type { CsvFormat } from './csvTable';
import { dateCell } from './dates';
import { blankOr, textUpTo } from './fields';

export function isSubmitted({ reason }: { reason: string }): boolean {
  return squash(reason) !== 'notyetsubmitted';
}

export function isGLeagueAssignment({ reason }: { reason: string }): boolean {
  return squash(reason).startsWith('gleague');
}

export const INJURY_REPORT = {
  name: 'injury report',
  row: z
    .object({
      game_date: dateCell,
      team: teamCell,
      player: playerNameCell,
      status: blankOr(choiceCell([...SEVERITIES, 'Available'])),
      reason: textUpTo(1000),
    })
    .refine((row) => row.player || !isSubmitted(row), { path: ['player'], error: 'is not a name' })
    .refine((row) => row.status || !isSubmitted(row), { path: ['status'] }),
  otherHeadings: { player: 'Player Name', status: 'Current Status' },
  key: ['game_date', 'team', 'player'],
  dates: { column: 'game_date', orderWithSlashes: 'monthFirst' },
} satisfies CsvFormat;

export type InjuryRow = CsvRow<typeof INJURY_REPORT>;
