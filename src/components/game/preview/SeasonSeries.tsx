import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { formatScoreFor } from '@/format/stats';
import { formatStatus } from '@/format/status';
import { useIsOverdue } from '@/hooks/useIsOverdue';
import { useLocalClock } from '@/store/device';
import { getOtherSide, leader, winner } from '@league/game';
import { isPostseason } from '@league/gameId';
import { getSeasonSeries } from '@league/matchup';
import type { Game, Side } from '@league/model';
import { clubOf } from '@league/teams';
import { GameLinkRow } from './GameLinkRow';

function formatSeriesScore(game: Game, wins: Record<Side, number>, isOver: boolean): string {
  const side = leader({ awayScore: wins.away, homeScore: wins.home });
  if (!side) return `Tied ${wins.away}–${wins.home}`;
  const score = `${wins[side]}–${wins[getOtherSide(side)]}`;
  return `${clubOf(game, side).name} ${isOver ? 'won' : 'lead'} ${score}`;
}

function MeetingRow({ game }: { game: Game }): ReactNode {
  const { label } = formatStatus(game, useLocalClock(), useIsOverdue(game));
  const side = winner(game);
  const home = clubOf(game, 'home');
  return (
    <GameLinkRow
      game={game}
      club={home}
      matchup={`at ${home.abbreviation}`}
      result={side ? `${clubOf(game, side).abbreviation} ${formatScoreFor(game, side)}` : label}
      resultTone={side ? 'ink' : 'secondary'}
    />
  );
}

export function SeasonSeries({
  game,
  homeTeamGames,
}: {
  game: Game;
  homeTeamGames: Game[];
}): ReactNode {
  const { games, wins } = getSeasonSeries(game, homeTeamGames);
  const isCovered = games.some((meeting) => meeting.isCovered);
  if (wins.away + wins.home === 0 && !isCovered) return null;

  const isOver = games.every(({ status }) => status === 'Final');
  const otherMeetings = games.filter(({ id }) => id !== game.id);
  return (
    <Section title={isPostseason(game.id) ? 'Regular Season Meetings' : 'Season Series'}>
      <Text size={18} weight={700} align="center" style={styles.score}>
        {isCovered ? 'Series score hidden' : formatSeriesScore(game, wins, isOver)}
      </Text>
      {otherMeetings.map((meeting) => (
        <MeetingRow key={meeting.id} game={meeting} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ score: { padding: SPACE.gutter } });
