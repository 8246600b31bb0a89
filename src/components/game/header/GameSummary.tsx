import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { StatusChip } from '@/components/scores/StatusChip';
import { Crest } from '@/components/ui/Crest';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { useRecord } from '@/hooks/useStandings';
import { hasScore, winner } from '@league/game';
import type { Game, Side } from '@league/model';
import { clubOf, teamById, type Club } from '@league/teams';
import { LineScore } from './LineScore';

function TeamLink({ club, gameId }: { club: Club; gameId: number }): ReactNode {
  const record = useRecord(club.id, gameId);
  const face = (
    <>
      <Crest teamId={club.id} code={club.abbreviation} size={50} />
      <Text size={12} weight={500} align="center" maxFontSizeMultiplier={1.2} style={styles.name}>
        {club.name}
      </Text>
      {/* The line is kept while records load, so that nothing below it moves. */}
      <Text size={12} tone="secondary" maxFontSizeMultiplier={1.4}>
        {record ?? ' '}
      </Text>
    </>
  );

  if (!teamById(club.id)) return <View style={styles.team}>{face}</View>;
  return (
    <Touchable
      aria-label={record ? `${club.name}, ${record}` : club.name}
      accessibilityHint="Opens the team"
      onPress={() => router.navigate(`/team/${club.id}`)}
      style={styles.team}
    >
      {face}
    </Touchable>
  );
}

function SummarySide({ game, side }: { game: Game; side: Side }): ReactNode {
  const lost = (winner(game) ?? side) !== side;
  return (
    <View style={[styles.side, side === 'home' && styles.mirrored]}>
      <TeamLink club={clubOf(game, side)} gameId={game.id} />
      {hasScore(game) && (
        <Text
          size={28}
          weight={700}
          tone={lost ? 'idle' : 'ink'}
          align="center"
          maxFontSizeMultiplier={1.1}
          style={styles.score}
        >
          {game[`${side}Score`]}
        </Text>
      )}
    </View>
  );
}

export function GameSummary({
  game,
  onLayout,
}: { game: Game } & Pick<ViewProps, 'onLayout'>): ReactNode {
  return (
    <View testID="game-summary" onLayout={onLayout}>
      <View style={styles.matchup}>
        <SummarySide game={game} side="away" />
        <StatusChip game={game} clockTone="orange" />
        <SummarySide game={game} side="home" />
      </View>
      {(game.status === 'Scheduled' || hasScore(game)) && <LineScore game={game} />}
    </View>
  );
}

const styles = StyleSheet.create({
  matchup: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: SPACE.gutter,
    paddingBottom: 8,
  },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  mirrored: { flexDirection: 'row-reverse' },
  team: { width: 78, alignItems: 'center' },
  name: { marginTop: 2 },
  score: { flexGrow: 1, flexShrink: 0 },
});
