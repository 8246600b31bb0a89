import orderBy from 'lodash/orderBy';
import { WINS_NEEDED } from '@league/series';

interface SeriesTeam {
  name: string;
  wins: number;
}

/** As in `BOS leads 2-1`, `Series tied 2-2` or `BOS wins 4-2`. Undefined before the first result. */
export function formatSeriesScore(teams: readonly SeriesTeam[]): string | undefined {
  const [leader, trailer] = orderBy(teams, 'wins', 'desc');
  if (!leader || !trailer || leader.wins === 0) return undefined;
  const score = `${leader.wins}-${trailer.wins}`;
  if (leader.wins === trailer.wins) return `Series tied ${score}`;
  return `${leader.name} ${leader.wins >= WINS_NEEDED ? 'wins' : 'leads'} ${score}`;
}
