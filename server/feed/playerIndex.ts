import { isBlankOrZero, plainDigits } from './cells';
import type { Cells, CsvFormat, SkipReason } from './csvFormat';
import { HEADER_ALIASES } from './headerAliases';
import { isOtherLeagueTeamId } from './otherLeagues';
import { ROSTERS } from './rosters';

function getSkipReason({ team = '', roster_status: rosterStatus }: Cells): SkipReason | undefined {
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
