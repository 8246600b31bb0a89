import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

const FEATURES = [
  {
    icon: 'speedometer-outline',
    title: 'Targets with live progress',
    detail: 'Any number of trackers, with steals, blocks and threes',
  },
  {
    icon: 'analytics-outline',
    title: 'Game insights',
    detail: 'Runs, pace and shooting efficiency for every game',
  },
  {
    icon: 'notifications-outline',
    title: 'Extra alert options',
    detail: 'Early start alerts, and your own idea of a close game',
  },
  {
    icon: 'infinite-outline',
    title: 'All future updates',
    detail: 'Whatever Premium gains is yours too',
  },
] as const;

export function PremiumFeatures(): ReactNode {
  const styles = useStyles();
  return (
    <View role="list" style={styles.card}>
      {FEATURES.map(({ icon, title, detail }) => (
        <View key={title} role="listitem" style={styles.feature}>
          <Icon name={icon} tone="orange" />
          <View style={styles.words}>
            <Text size={18} weight={500}>
              {title}
            </Text>
            <Text size={13} tone="secondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  card: { gap: 16, padding: 16, borderRadius: RADIUS.card, backgroundColor: colours.card },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  words: { flex: 1 },
}));
