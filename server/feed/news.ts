import { z } from 'zod';
import { choiceCell, playerNameCell, teamCell } from './cells';
import type { CsvFormat } from './csvFormat';
import type { CsvRow } from './csvRows';
import { instantCell } from './dates';
import { textUpTo } from './fields';

export const NEWS = {
  name: 'trade or lineup news file',
  row: z.object({
    type: choiceCell(['Trade', 'Lineup']),
    team: teamCell,
    player: playerNameCell,
    headline: textUpTo(300).min(1),
    body: textUpTo(5000),
    published_at: instantCell,
  }),
  headingHint: /^(transaction|trade|fromteam|toteam)(id|name|type|date)?$/,
  key: ['type', 'team', 'player', 'headline', 'published_at'],
  dates: { column: 'published_at', type: 'instant' },
} satisfies CsvFormat;

export type NewsRow = CsvRow<typeof NEWS>;
