import findLastIndex from 'lodash/findLastIndex';
import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openPlayer } from '@/components/player/openPlayer';
import { Crest } from '@/components/ui/Crest';
import { Portrait } from '@/components/ui/Portrait';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { formatGameTime, formatPlayText, formatScore } from '@/format/stats';
import { swingsOf } from '@league/clutch';
import type { Play, Player } from '@league/model';
import { fullName } from '@league/names';
import { isSubstitution } from '@league/plays';
import { getClubs, type Club } from '@league/teams';
import type { SegmentProps } from '../segmentTypes';

const PORTRAIT_SIZE = 44;

interface PanelProps {
  play: Play;
  scored: boolean;
  player: Player | undefined;
  club: Club | undefined;
}

const LastPlayPanel = memo(function LastPlayPanel({
  play,
  scored,
  player,
  club,
}: PanelProps): ReactNode {
  const content = (
    <>
      <View style={[styles.row, styles.play]}>
        {player && <Portrait name={fullName(player)} size={PORTRAIT_SIZE} />}
        <Text
          size={16}
          weight={scored ? 500 : 400}
          tone={scored ? 'green' : 'ink'}
          style={styles.grow}
        >
          {formatPlayText(play.text)}
        </Text>
      </View>
      <View style={styles.row}>
        <Text size={13} tone="secondary" style={styles.grow}>
          {formatGameTime(play)}
        </Text>
        {club && <Crest teamId={club.id} code={club.abbreviation} size={18} />}
        <Text size={13} tone="secondary">
          {formatScore(play)}
        </Text>
      </View>
    </>
  );
  return (
    <Section title="Last Play">
      {player ? (
        <Touchable onPress={() => openPlayer(player.id)} style={styles.panel}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.panel}>
          {content}
        </View>
      )}
    </Section>
  );
}, isEqual);

/** Skips substitutions, which the list of players on court already shows. */
export function LastPlay({ game, detail }: Omit<SegmentProps, 'view'>): ReactNode {
  const { plays, players } = detail;
  const index = findLastIndex(plays, (play) => !isSubstitution(play));
  const play = plays[index];
  if (!play) return null;
  return (
    <LastPlayPanel
      play={play}
      scored={swingsOf(plays)[index]!.scored}
      player={players.find(({ id }) => id === play.playerId)}
      club={getClubs(game).find(({ id }) => id === play.teamId)}
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, padding: SPACE.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  // As high as two lines of text, so that most plays leave the sections below where they are.
  play: { minHeight: PORTRAIT_SIZE },
  grow: { flex: 1 },
});
