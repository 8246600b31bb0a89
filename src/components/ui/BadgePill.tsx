import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Feat } from '@league/badges';
import { Icon } from './Icon';
import { Text } from './Text';

const LOOKS = {
  DoubleDouble: { initials: 'DD', fill: 'disc', tone: 'ink' },
  TripleDouble: { initials: 'TD', fill: 'ink', tone: 'page' },
  Milestone: { initials: '', fill: 'orange', tone: 'page' },
} as const;

interface Props {
  badge: Feat;
  /** A few letters, to sit beside a name. Screen readers still get the whole label. */
  short?: boolean;
}

export function BadgePill({ badge: { kind, stat, label }, short }: Props): ReactNode {
  const { colours } = useTheme();
  const { initials, fill, tone } = LOOKS[kind];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.pill, short && styles.short, { backgroundColor: colours[fill] }]}
    >
      {kind === 'Milestone' && <Icon name="flame" size={short ? 10 : 12} tone={tone} />}
      <Text size={short ? 10 : 12} weight={500} tone={tone} maxFontSizeMultiplier={1.3}>
        {short ? (stat ?? initials) : label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 2,
    paddingHorizontal: 6,
    borderRadius: RADIUS.badge,
  },
  short: { gap: 1, paddingVertical: 1, paddingHorizontal: 4 },
});
