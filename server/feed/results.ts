import { z } from 'zod';
import { gameIdCell, plainDigits, scoreCell, squash, teamCell } from './cells';
import type { Cells, CsvFormat, SkipReason } from './csvFormat';
import type { CsvRow } from './csvRows';
import { dateCell } from './dates';
import { HEADER_ALIASES } from './headerAliases';
import { getGameSkipReason } from './skippedGames';

// A table saved during a game has its score so far. 2 is the league's code for a game in play.
const IN_PLAY_STATUSES = ['2', 'live', 'inprogress', 'halftime'];

function getSkipReason(cells: Cells): SkipReason | undefined {
  return getGameSkipReason({
    gameId: cells.game_id,
    teams: [cells.away, cells.home],
    scores: [cells.away_score, cells.home_score],
    isUnfinished: IN_PLAY_STATUSES.includes(squash(plainDigits(cells.status ?? ''))),
  });
}

export const RESULTS = {
  name: 'results file',
  row: z
    .object({
      game_id: gameIdCell,
      date: dateCell,
      away: teamCell,
      home: teamCell,
      away_score: scoreCell,
      home_score: scoreCell,
    })
    .refine((row) => row.home !== row.away, { path: ['home'], error: 'is also the away team' })
    .refine((row) => row.home_score !== row.away_score, {
      path: ['home_score'],
      error: 'equals the away score, but a game cannot end tied',
    }),
  aliases: HEADER_ALIASES.results,
  key: ['game_id'],
  dates: { column: 'date', type: 'game' },
  filterColumns: ['status'],
  getSkipReason,
} satisfies CsvFormat;

export type ResultRow = CsvRow<typeof RESULTS> & {
  /** Set for a neutral-site game whose file does not say which of the two teams is `home`. */
  isHomeUnknown?: boolean;
};
