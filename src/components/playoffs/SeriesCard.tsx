import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  formatBracketStatus,
  formatSeriesLine,
  getSeriesWinner,
  UNPLAYED_SERIES_LINE,
  type BracketSlot,
} from '@/format/bracket';
import { formatGameNumber } from '@/format/series';
import { useDevice } from '@/store/device';
import type { Series } from '@league/season/model';
import { MatchupCard } from './MatchupCard';

export function SeriesCard({ series }: { series: Series }): ReactNode {
  const { id, teams, games } = series;
  const winner = getSeriesWinner(series);
  const currentGame = games.find(({ status }) => status !== 'Final') ?? games.at(-1);
  const caption = useDevice(
    ({ clock, today }) =>
      currentGame &&
      `${formatGameNumber(currentGame.id)} · ${formatBracketStatus(currentGame, clock, today)}`,
  );
  return (
    <MatchupCard
      testID="series-card"
      teams={teams.map((team) => ({ ...team, score: team.wins, isWinner: team === winner }))}
      title={formatSeriesLine(series)}
      caption={caption}
      onPress={() => router.navigate(`/series/${id}`)}
    />
  );
}

export function UndecidedSeriesCard({
  teams,
}: {
  teams: BracketSlot['qualifiedTeams'];
}): ReactNode {
  return (
    <MatchupCard
      testID="undecided-series-card"
      teams={teams.map((team) => team ?? {})}
      title={UNPLAYED_SERIES_LINE}
      caption="Not scheduled yet"
    />
  );
}
