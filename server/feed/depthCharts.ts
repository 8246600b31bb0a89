import { z } from 'zod';
import { filledCell, plainDigits, playerNameCell, teamCell, wholeNumberCell } from './cells';
import type { CsvRow } from './csvRows';
import type { CsvFormat } from './csvTable';

export const DEPTH_CHARTS = {
  name: 'depth chart',
  row: z.object({
    team: teamCell,
    position: filledCell.toUpperCase(),
    order: wholeNumberCell(1, 99),
    /** A name or an id. */
    player: filledCell.transform(plainDigits).pipe(playerNameCell),
  }),
  key: ['team', 'position', 'order'],
} satisfies CsvFormat;

export type DepthRow = CsvRow<typeof DEPTH_CHARTS>;
