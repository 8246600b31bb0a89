import { z } from 'zod';
import { choiceCell, playerNameCell, teamCell } from './cells';
import type { CsvRow } from './csvRows';
import type { CsvFormat } from './csvTable';
import { instantCell } from './dates';
import { textUpTo } from './fields';

export const NEWS = {
  name: 'news file',
  row: z.object({
    type: choiceCell(['Trade', 'Lineup']),
    team: teamCell,
    player: playerNameCell,
    headline: textUpTo(300).min(1),
    body: textUpTo(5000),
    published_at: instantCell,
  }),
  key: ['type', 'team', 'player', 'headline', 'published_at'],
  dates: { column: 'published_at' },
} satisfies CsvFormat;

export type NewsRow = CsvRow<typeof NEWS>;
