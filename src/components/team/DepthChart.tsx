import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { teamAccent, teamInk } from '@/constants/teamColours';
import { RADIUS, SPACE } from '@/constants/theme';
import { NO_FIGURE } from '@/format/stats';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import type { DepthEntry, Player } from '@league/model';
import { fullName } from '@league/names';
import { depthByPosition, positionName, type Place } from '@league/roster';

function PlaceRow({ depth, player }: Place): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.place}>
      <Text tone="secondary" maxFontSizeMultiplier={1.4} style={styles.depth}>
        {depth}
      </Text>
      <Text
        size={16}
        weight={player && depth === 'Starter' ? 600 : 400}
        tone={player ? 'ink' : 'idle'}
        maxFontSizeMultiplier={1.6}
        style={styles.name}
      >
        {player ? fullName(player) : NO_FIGURE}
      </Text>
      {player?.jersey ? <Text tone="secondary">#{player.jersey}</Text> : null}
    </View>
  );
}

interface Props {
  teamId: number;
  depthChart: readonly DepthEntry[];
  roster: readonly Player[];
}

export function DepthChart({ teamId, depthChart, roster }: Props): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  if (depthChart.length === 0) {
    return (
      <EmptyState
        icon="layers-outline"
        title="No depth chart yet"
        message="The roster lists each player's position."
      />
    );
  }

  return depthByPosition(depthChart, roster).map(({ position, places }) => (
    <View
      key={position}
      testID="position-depth"
      style={[styles.panel, { borderColor: teamAccent(teamId, theme) }]}
    >
      <Text
        role="heading"
        aria-level={2}
        size={18}
        weight={700}
        style={[styles.position, { color: teamInk(teamId, theme) }]}
      >
        {positionName(position)}
      </Text>
      {places.map((place) => (
        <PlaceRow key={place.depth} {...place} />
      ))}
    </View>
  ));
}

const useStyles = themedStyles(({ colours }) => ({
  panel: { paddingHorizontal: SPACE.gutter, borderWidth: 1, borderRadius: RADIUS.table },
  position: { paddingVertical: 8 },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 36,
    borderTopWidth: 1,
    borderColor: colours.rowRule,
  },
  depth: { width: 56 },
  name: { flex: 1 },
}));
