import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import { getOtherSide, SIDES, winner } from '@league/game';
import { parsePlayInId, parsePlayoffId } from '@league/gameId';
import { getGameLabel } from '@league/gameLabel';
import type { Game } from '@league/model';
import { getGameNumber, WINS_NEEDED } from '@league/series';
import { clubOf } from '@league/teams';

const LAST_PLAYOFF_SEED = 8;

export interface SeriesTeam {
  name: string;
  wins: number;
}

export function getSeriesTeams(game: Game): SeriesTeam[] | undefined {
  const { seriesWins } = game;
  if (!seriesWins) return undefined;
  return SIDES.map((side) => ({ name: clubOf(game, side).abbreviation, wins: seriesWins[side] }));
}

/** As in `BOS leads 2-1`, `Series tied 2-2` or `BOS wins 4-2`. Undefined before the first result. */
export function formatSeriesScore(teams: readonly SeriesTeam[]): string | undefined {
  const [leader, trailer] = orderBy(teams, 'wins', 'desc');
  if (!leader || !trailer || leader.wins === 0) return undefined;
  const score = `${leader.wins}-${trailer.wins}`;
  if (leader.wins === trailer.wins) return `Series tied ${score}`;
  return `${leader.name} ${leader.wins >= WINS_NEEDED ? 'wins' : 'leads'} ${score}`;
}

/** As in `Game 7`. Undefined outside a playoff series. */
export function formatGameNumber(gameId: number): string | undefined {
  return parsePlayoffId(gameId) && `Game ${getGameNumber(gameId)}`;
}

/** The game's label and number, as in `East Finals · Game 7`. Empty if it has neither. */
export function formatGameLabel({ id, label = getGameLabel(id) }: Game, separator = ' · '): string {
  return compact([label, formatGameNumber(id)]).join(separator);
}

/** Undefined outside the play-in. */
export function formatPlayInStakes(gameId: number): string | undefined {
  const slot = parsePlayInId(gameId);
  if (!slot) return undefined;
  if (!slot.winnerSeed) return 'Loser is eliminated';
  const prize = `Winner gets the ${slot.winnerSeed}th seed`;
  return slot.winnerSeed === LAST_PLAYOFF_SEED ? `${prize}, loser is out` : prize;
}

/** Undefined outside the play-in. */
export function formatPlayInOutcome(
  gameId: number,
  winnerName: string,
  loserName: string,
): string | undefined {
  const slot = parsePlayInId(gameId);
  if (!slot) return undefined;
  return slot.winnerSeed
    ? `${winnerName} clinched the ${slot.winnerSeed}th seed`
    : `${loserName} eliminated`;
}

/** A playoff game's series score, or a play-in game's stakes and then its outcome. */
export function formatPostseasonStatus(game: Game): string | undefined {
  const seriesTeams = getSeriesTeams(game);
  if (seriesTeams) return formatSeriesScore(seriesTeams);
  const side = winner(game);
  if (!side) return formatPlayInStakes(game.id);
  return formatPlayInOutcome(
    game.id,
    clubOf(game, side).abbreviation,
    clubOf(game, getOtherSide(side)).abbreviation,
  );
}
