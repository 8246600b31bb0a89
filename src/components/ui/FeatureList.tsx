import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Feature {
  icon: IconName;
  title: string;
  detail: string;
}

export function FeatureList({ features }: { features: readonly Feature[] }): ReactNode {
  const styles = useStyles();
  return (
    <View role="list" style={styles.card}>
      {features.map(({ icon, title, detail }) => (
        <View key={title} role="listitem" style={styles.feature}>
          <Icon name={icon} tone="orange" />
          <View style={styles.text}>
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
  text: { flex: 1 },
}));
