import { z } from 'zod';
import { filledCell, plainDigits, teamCell, wholeNumberCell } from './cells';
import type { CsvRow } from './csvRows';
import type { CsvFormat } from './csvTable';
import { blankOr, shortText } from './fields';

const careerHigh = blankOr(wholeNumberCell(0, 999)).optional();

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
} satisfies CsvFormat;

export type RosterRow = CsvRow<typeof ROSTERS>;
