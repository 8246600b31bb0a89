import pick from 'lodash/pick';
import { DAY, daysBetween, leagueDate } from '../calendar';
import { hasScore, involvesAny, isInPlay } from '../game';
import { gameTypeOf } from '../gameId';
import type { Game } from '../model';
import { getNecessity, getSeriesGameIds } from '../series';

const COVERED_DAYS = 7;
const CUP_KNOCKOUT_LABEL = /final/i;

/** An allowlist, so that a new field of `Game` is hidden by default. */
const UNMASKED_FIELDS = [
  ...(['id', 'date', 'tipTime', 'statusNote', 'label', 'broadcaster'] as const),
  ...(['awayTeamId', 'awayTeamName', 'awayTeamCode'] as const),
  ...(['homeTeamId', 'homeTeamName', 'homeTeamCode'] as const),
  ...(['endedAt', 'revision', 'updatedAt'] as const),
];

/** Also true for a `Scheduled` game past its tip, whose result may not have arrived yet. */
export function hasTippedRecently(game: Game, now: number): boolean {
  if (game.status === 'Postponed' && !hasScore(game)) return false;
  const ageInDays = game.tipTime
    ? (now - Date.parse(game.tipTime)) / DAY
    : daysBetween(game.date, leagueDate(now));
  return ageInDays <= COVERED_DAYS && (ageInDays >= 0 || hasScore(game));
}

export function maskGame(game: Game): Game {
  return {
    ...pick(game, UNMASKED_FIELDS),
    isCovered: true,
    status: isInPlay(game) ? 'Live' : game.status,
    period: 0,
    clock: '',
    awayScore: 0,
    homeScore: 0,
    periodScores: { away: [], home: [] },
  };
}

/** The Cup's quarterfinals and semifinals have regular-season ids. */
export function isKnockout({ id, label = '' }: Game): boolean {
  const type = gameTypeOf(id);
  return type === 'Playoffs' || type === 'PlayIn' || CUP_KNOCKOUT_LABEL.test(label);
}

/** Whether the fact that `game` is listed tells the result of one of `coveredGames`. */
export function revealsCoveredResult(
  game: Game,
  coveredGames: readonly Game[],
  openGames: readonly Game[],
): boolean {
  if (!isKnockout(game)) return false;
  const earlierGames = coveredGames.filter(
    (other) =>
      other.date < game.date &&
      isKnockout(other) &&
      involvesAny(other, [game.awayTeamId, game.homeTeamId]),
  );
  if (earlierGames.length === 0) return false;

  const seriesIds = getSeriesGameIds(game.id);
  const isNextRound = earlierGames.some(({ id }) => !seriesIds.includes(id));
  const openSeriesGames = openGames.filter(({ id }) => seriesIds.includes(id));
  return isNextRound || getNecessity(game.id, openSeriesGames) !== 'certain';
}
