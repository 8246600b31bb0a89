import compact from 'lodash/compact';
import type { GameDetail } from '@/store/gameDetail';
import { localDay } from '@/store/slate';
import { getTrailingTime, isBoxScoreFinal } from '@league/boxScoreTime';
import type { Game, PlayerGameLine, Update } from '@league/model';
import type { PreviewReply } from '@league/replies';
import { getMatchup } from '@league/season/gameLog';
import { getPlayerStatus } from '@league/tracker/playerStatus';
import type { TargetResult } from '@league/tracker/targetResults';
import { getUpdateCategory } from '@league/updates';
import { formatStatsAsOf } from './stats';
import { formatDay } from './time';
import { formatPlayerStatus } from './tracker';

export const COVERED_GAMES_NOTE = 'Recent games that you have not revealed are left out.';

/** Why a game that has tipped off shows no line. */
export const MISSING_LINE_NOTES = {
  covered: 'Hidden until you reveal the game',
  failed: 'Stats not loaded',
  noStats: 'Stats not yet available',
};

/** `Questionable · Injury` or `Out · Suspension`. */
export function formatInjuryStatus(injury: Update): string {
  return compact([injury.severity, getUpdateCategory(injury)]).join(' · ');
}

/** Undefined unless `preview` lists the player as inactive or as a starter. */
export function formatAvailability(playerId: number, preview: PreviewReply): string | undefined {
  const inactive = preview.inactive.find(({ id }) => id === playerId);
  if (inactive) return formatPlayerStatus({ kind: 'Inactive', reason: inactive.reason });
  return preview.starters.some(({ id }) => id === playerId) ? 'In the starting lineup' : undefined;
}

/** As in `Fouled out · Stats as of Q4 2:10`. `line` is undefined if the box score does not list him. */
export function formatLineStatus(
  line: PlayerGameLine | undefined,
  detail: GameDetail,
  game: Game,
): string {
  const status = line && getPlayerStatus(line, detail, game);
  if (status?.kind === 'Inactive') return formatPlayerStatus(status);

  const hasPlayed = line?.played || status?.kind === 'OnCourt';
  const absence = isBoxScoreFinal(detail, game) ? 'Did not play' : 'Has not played';
  const trailingTime = getTrailingTime(detail, game);
  return compact([
    hasPlayed ? status && formatPlayerStatus(status) : absence,
    trailingTime && formatStatsAsOf(trailingTime),
  ]).join(' · ');
}

export function formatTargetSummary(results: readonly TargetResult[]): string {
  const reachedCount = results.filter(({ isReached }) => isReached).length;
  if (results.length === 1)
    return `${reachedCount === 1 ? 'Reached' : 'Not reached'} in his last game.`;
  return `Reached in ${reachedCount} of his last ${results.length} games.`;
}

/** `Jan 9, Knicks: 31, reached`. */
export function describeTargetResult(result: TargetResult, zone: string, today: string): string {
  const { entry, value, isReached } = result;
  const day = formatDay(localDay(entry.game, zone), today, 'MMM D');
  const outcome = isReached ? 'reached' : 'not reached';
  return `${day}, ${getMatchup(entry).opponent.name}: ${value}, ${outcome}`;
}
