import { z } from 'zod';
import { filledCell, plainDigits, playerNameCell, teamCell, wholeNumberCell } from './cells';
import type { CsvFormat } from './csvFormat';
import type { CsvRow } from './csvRows';

export const DEPTH_CHARTS = {
  name: 'depth chart',
  row: z.object({
    team: teamCell,
    position: filledCell.toUpperCase(),
    order: wholeNumberCell(1, 99),
    /** A name or an id. */
    player: filledCell.transform(plainDigits).pipe(playerNameCell),
  }),
  headingHint: /^(depth|rotation|starter)/,
  key: ['team', 'position', 'order'],
} satisfies CsvFormat;

export type DepthRow = CsvRow<typeof DEPTH_CHARTS>;
