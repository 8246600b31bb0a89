import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InjuryMark } from '@/components/player/InjuryMark';
import { openPlayer } from '@/components/player/openPlayer';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { teamAccent, teamInk } from '@/constants/teamColours';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { formatInjuryStatus } from '@/format/player';
import { NO_FIGURE } from '@/format/stats';
import { useInjuries } from '@/hooks/useInjuries';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import type { DepthEntry, Player, Update } from '@league/model';
import { fullName } from '@league/names';
import { depthByPosition, positionName, type DepthSlot } from '@league/roster';

function DepthRow({ depth, player, injury }: DepthSlot & { injury?: Update }): ReactNode {
  const styles = useStyles();
  const depthLabel = (
    <Text tone="secondary" maxFontSizeMultiplier={1.4} style={styles.depth}>
      {depth}
    </Text>
  );
  if (!player) {
    return (
      <View accessible style={styles.row}>
        {depthLabel}
        <Text size={16} tone="idle" maxFontSizeMultiplier={1.6}>
          {NO_FIGURE}
        </Text>
      </View>
    );
  }

  const accessibilityLabel = compact([
    depth,
    fullName(player),
    player.jersey && `number ${player.jersey}`,
    injury && formatInjuryStatus(injury),
  ]).join(', ');
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => openPlayer(player.id)}
      style={styles.row}
    >
      {depthLabel}
      <View style={styles.name}>
        <Text size={16} weight={depth === 'Starter' ? 600 : 400} maxFontSizeMultiplier={1.6}>
          {fullName(player)}
        </Text>
        {injury && <InjuryMark injury={injury} />}
      </View>
      {player.jersey !== '' && <Text tone="secondary">#{player.jersey}</Text>}
    </Touchable>
  );
}

interface Props {
  teamId: number;
  depthChart: readonly DepthEntry[];
  depthChartDerived?: boolean;
  roster: readonly Player[];
}

export function DepthChart({ teamId, depthChart, depthChartDerived, roster }: Props): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const injuries = useInjuries();
  if (depthChart.length === 0) {
    return (
      <EmptyState
        icon="layers-outline"
        title="No depth chart yet"
        message="The roster lists each player's position."
      />
    );
  }

  const panels = depthByPosition(depthChart, roster).map(({ position, slots }) => (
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
      {slots.map((slot) => (
        <DepthRow key={slot.depth} {...slot} injury={slot.player && injuries[slot.player.id]} />
      ))}
    </View>
  ));
  return (
    <>
      {depthChartDerived && (
        <Notice
          icon="information-circle-outline"
          message="Unofficial. Based on recent starts and minutes."
        />
      )}
      {panels}
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  panel: { paddingHorizontal: SPACE.gutter, borderWidth: 1, borderRadius: RADIUS.table },
  position: { paddingVertical: 8 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZE.target,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderColor: colours.rowRule,
  },
  depth: { width: 56 },
  name: { flex: 1 },
}));
