import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BadgePill } from '@/components/ui/BadgePill';
import type { Feat } from '@league/badges';

interface Props {
  badges: readonly Feat[];
  isCentred?: boolean;
}

/** One player's badges from one game. */
export function BadgeRow({ badges, isCentred }: Props): ReactNode {
  if (badges.length === 0) return null;
  return (
    <View style={[styles.row, isCentred && styles.centred]}>
      {badges.map((badge) => (
        <BadgePill key={badge.stat ?? badge.kind} badge={badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  centred: { justifyContent: 'center' },
});
