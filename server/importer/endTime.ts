import { DAY, leagueDate, MINUTE } from '@league/calendar';
import { isInPlay } from '@league/game';
import { getLatestFileTime } from './evidence';
import type { GameDraft } from './gameDrafts';
import type { GameState } from './gameState';
import { hasClearlyMorePoints } from './progress';

// Longer than any break in a game.
const MAX_FEED_GAP = 30 * MINUTE;

/** Returns the time of the file that ended the game, if a live file came shortly before it. */
function getObservedEndTime({ stored, storedEvidence, evidence }: GameDraft): string | null {
  if (!stored || !isInPlay(stored)) return null;
  const fileTime = getLatestFileTime(evidence);
  // Copies of an old game's files also go from live to Final within moments.
  const isRecentGame = stored.date >= leagueDate(fileTime - DAY);
  const feedGap = fileTime - getLatestFileTime(storedEvidence);
  return isRecentGame && feedGap <= MAX_FEED_GAP ? new Date(fileTime).toISOString() : null;
}

export function deriveEndTime(draft: GameDraft, state: GameState): string | null {
  if (state.status !== 'Final') return null;
  const { plays } = draft.evidence;
  if (plays?.endedAt && !hasClearlyMorePoints(state, plays.progress)) return plays.endedAt;
  return draft.stored?.endedAt ?? getObservedEndTime(draft);
}
