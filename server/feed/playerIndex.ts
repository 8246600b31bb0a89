import { isBlankOrZero, plainDigits } from './cells';
import type { Cells, CsvFormat, SkipReason } from './csvFormat';
import { HEADER_ALIASES } from './headerAliases';
import { isOtherLeagueTeamId } from './otherLeagues';
import { ROSTERS } from './rosters';

function getSkipReason(cells: Cells): SkipReason | undefined {
  const { player_id: playerId, team = '', roster_status: rosterStatus } = cells;
  // A totals row or a footnote has no team either, and must fail validation.
  if (!ROSTERS.row.shape.player_id.safeParse(playerId).success) return undefined;
  if (isBlankOrZero(team)) return 'free agent';
  if (isOtherLeagueTeamId(plainDigits(team))) return 'other league';
  // A waived or retired player keeps the id of his last team.
  if (rosterStatus !== undefined && isBlankOrZero(rosterStatus)) return 'former player';
  return undefined;
}

/** The stats site's PlayerIndex frame. */
export const PLAYER_INDEX = {
  ...ROSTERS,
  name: 'player index',
  aliases: HEADER_ALIASES.playerIndex,
  filterColumns: ['roster_status'],
  getSkipReason,
} satisfies CsvFormat;
