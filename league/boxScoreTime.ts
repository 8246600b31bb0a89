import { elapsedSeconds } from './clock';
import { isInPlay } from './game';
import type { BoxScoreTime, Game } from './model';
import type { GameReply } from './replies';

/** A scoreboard and a box score are separate files, so a live game is often a little ahead. */
const MAX_LIVE_LAG_SECONDS = 2 * 60;

type BoxScoreSource = Pick<GameReply, 'game' | 'boxScoreAt'>;

/** Without `boxScoreAt`, as in device format 1, it is the time of the game in the same reply. */
export function getBoxScoreTime({ game, boxScoreAt }: BoxScoreSource): BoxScoreTime {
  return boxScoreAt ?? { period: game.period, clock: game.clock, final: game.status === 'Final' };
}

/** `game` is the latest known state, which can be newer than `detail.game`. */
export function isBoxScoreFinal(detail: BoxScoreSource, game: Game): boolean {
  return game.status === 'Final' && getBoxScoreTime(detail).final;
}

/** The box score's time if it trails `game`; otherwise undefined. */
export function getTrailingTime(detail: BoxScoreSource, game: Game): BoxScoreTime | undefined {
  const time = getBoxScoreTime(detail);
  const isTrailing = isInPlay(game)
    ? elapsedSeconds(game) - elapsedSeconds(time) > MAX_LIVE_LAG_SECONDS
    : !time.final;
  return isTrailing ? time : undefined;
}
