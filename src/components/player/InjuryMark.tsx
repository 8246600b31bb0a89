import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatInjuryStatus } from '@/format/player';
import type { Update } from '@league/model';

export function InjuryMark({ injury, size = 13 }: { injury: Update; size?: number }): ReactNode {
  return (
    <View style={styles.mark}>
      <Icon name="alert-circle" size={size + 1} tone="red" />
      <Text size={size} weight={500} tone="red" style={styles.status}>
        {formatInjuryStatus(injury)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  status: { flexShrink: 1 },
});
