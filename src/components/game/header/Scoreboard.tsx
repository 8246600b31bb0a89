import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { StatusChip } from '@/components/scores/StatusChip';
import { Crest } from '@/components/ui/Crest';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { useRecord } from '@/hooks/useStandings';
import type { GameDetail } from '@/store/gameDetail';
import { hasScore, winner } from '@league/game';
import type { Game, Side } from '@league/model';
import { getSituation } from '@league/situation';
import { clubOf, teamById, type Club } from '@league/teams';
import { WatchAlongLink } from '../watchAlong/WatchAlongLink';
import { GameLabel } from './GameLabel';
import { LineScore } from './LineScore';
import { BonusMark, PossessionMark, TimeoutMarks } from './SituationMarks';

interface Props {
  game: Game;
  detail: GameDetail | null | undefined;
}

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

function ScoreboardSide({ game, detail, side }: Props & { side: Side }): ReactNode {
  const club = clubOf(game, side);
  const situation = detail && getSituation(game, detail, side);
  const lost = (winner(game) ?? side) !== side;
  return (
    <View style={[styles.side, side === 'home' && styles.mirrored]}>
      <View>
        <TeamLink club={club} gameId={game.id} />
        <TimeoutMarks teamName={club.name} timeoutsLeft={situation?.timeoutsLeft} />
      </View>
      {hasScore(game) && (
        <View style={styles.score}>
          <PossessionMark teamName={club.name} visible={situation?.hasBall} />
          <Text size={28} weight={700} tone={lost ? 'idle' : 'ink'} maxFontSizeMultiplier={1.1}>
            {game[`${side}Score`]}
          </Text>
          <BonusMark teamName={club.name} visible={situation?.inBonus} />
        </View>
      )}
    </View>
  );
}

export function Scoreboard({
  game,
  detail,
  onLayout,
}: Props & Pick<ViewProps, 'onLayout'>): ReactNode {
  return (
    <View testID="game-scoreboard" onLayout={onLayout}>
      <GameLabel game={game} />
      <View style={styles.matchup}>
        <ScoreboardSide game={game} detail={detail} side="away" />
        <View>
          <StatusChip game={game} clockTone="orange" />
          {detail && detail.plays.length > 0 && <WatchAlongLink gameId={game.id} />}
        </View>
        <ScoreboardSide game={game} detail={detail} side="home" />
      </View>
      {hasScore(game) && <LineScore game={game} />}
    </View>
  );
}

const styles = StyleSheet.create({
  matchup: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: SPACE.gutter,
    paddingBottom: 6,
  },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  mirrored: { flexDirection: 'row-reverse' },
  team: { width: 78, alignItems: 'center' },
  name: { marginTop: 2 },
  score: { flexGrow: 1, flexShrink: 0, alignItems: 'center' },
});
