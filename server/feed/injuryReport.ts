import { z } from 'zod';
import { SEVERITIES } from '@league/model';
import { choiceCell, parseTeamId, playerNameCell, squash, teamCell } from './cells';
import type { Cells, CsvFormat, SkipReason } from './csvFormat';
import type { CsvRow } from './csvRows';
import { dateCell } from './dates';
import { blankOr, textUpTo } from './fields';
import { HEADER_ALIASES } from './headerAliases';

export function isSubmitted({ reason }: { reason: string }): boolean {
  return squash(reason) !== 'notyetsubmitted';
}

export function isGLeagueAssignment({ reason }: { reason: string }): boolean {
  return squash(reason).startsWith('gleague');
}

function isAllAvailable({ player, reason }: { player: string; reason: string }): boolean {
  return !player && squash(reason) === 'allplayersavailable';
}

/** A row about the whole team, which needs no player or status. */
function isTeamRow(row: { player: string; reason: string }): boolean {
  return !isSubmitted(row) || isAllAvailable(row);
}

/** Any other unknown team may be a typo, and skipping its row would lose an injury. */
function getSkipReason({ team = '', reason = '' }: Cells): SkipReason | undefined {
  if (!team || parseTeamId(team)) return undefined;
  return squash(team) === 'nonnbateam' || !isSubmitted({ reason }) ? 'guest club' : undefined;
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
    .refine((row) => row.player || isTeamRow(row), { path: ['player'], error: 'is not a name' })
    .refine((row) => row.status || isTeamRow(row), { path: ['status'] })
    .overwrite((row) => (isAllAvailable(row) ? { ...row, status: 'Available' as const } : row)),
  aliases: HEADER_ALIASES.injuryReport,
  headingHint: /^(injury(status|type)?|status)$/,
  key: ['game_date', 'team', 'player'],
  dates: { column: 'game_date', type: 'report' },
  getSkipReason,
} satisfies CsvFormat;

export type InjuryRow = CsvRow<typeof INJURY_REPORT>;
