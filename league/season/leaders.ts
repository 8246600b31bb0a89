import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import type { Game } from '../model';
import { LEADER_STATS, type Leader, type LeaderStat, type PerGame } from './model';

const LEADER_COUNT = 10;
const MIN_PERCENT_PLAYED = 70;

export interface LeaderCandidate extends Omit<Leader, 'value'> {
  perGame: Pick<PerGame, LeaderStat>;
}

/** Of two equal averages, the one over more games ranks higher. An average of 0 leads nothing. */
function rankCandidates(candidates: LeaderCandidate[], stat: LeaderStat): Leader[] {
  const leaders = candidates
    .map(({ perGame, ...player }) => ({ ...player, value: perGame[stat] }))
    .filter(({ value }) => value > 0);
  const ranked = orderBy(leaders, ['value', 'gamesPlayed', 'playerId'], ['desc', 'desc', 'asc']);
  return ranked.slice(0, LEADER_COUNT);
}

/** Ranks the candidates who have played in enough of their team's `finals`. */
export function getLeaders(
  candidates: readonly LeaderCandidate[],
  finals: readonly Pick<Game, 'homeTeamId' | 'awayTeamId'>[],
): Record<LeaderStat, Leader[]> {
  const gameCountsByTeam = countBy(finals.flatMap((game) => [game.homeTeamId, game.awayTeamId]));
  const qualified = candidates.filter(
    ({ gamesPlayed, teamId }) =>
      100 * gamesPlayed >= MIN_PERCENT_PLAYED * (gameCountsByTeam[teamId] ?? 0),
  );
  const entries = LEADER_STATS.map((stat) => [stat, rankCandidates(qualified, stat)]);
  return Object.fromEntries(entries);
}
