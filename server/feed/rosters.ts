import { z } from 'zod';
import { filledCell, plainDigits, squash, teamCell, wholeNumberCell } from './cells';
import type { CsvFormat } from './csvFormat';
import type { CsvRow } from './csvRows';
import { blankOr, shortText } from './fields';

const careerHigh = blankOr(wholeNumberCell(0, 999)).optional();

// A blank team is not among them: a spreadsheet's merged cells are saved as blanks too.
const FREE_AGENT_TEAMS = ['0', 'fa', 'freeagent'];

export const ROSTERS = {
  name: 'roster',
  row: z.object({
    team: teamCell,
    player_id: wholeNumberCell(1, 2 ** 31 - 1),
    first_name: shortText,
    last_name: filledCell,
    jersey: shortText.transform(plainDigits),
    position: shortText.toUpperCase(),
    high_pts: careerHigh,
    high_reb: careerHigh,
    high_ast: careerHigh,
  }),
  key: ['player_id'],
  getSkipReason: ({ team = '' }) =>
    FREE_AGENT_TEAMS.includes(squash(team)) ? 'free agent' : undefined,
} satisfies CsvFormat;

export type RosterRow = CsvRow<typeof ROSTERS>;
