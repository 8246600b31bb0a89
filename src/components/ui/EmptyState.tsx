import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): unknown };
}

export function EmptyState({ icon, title, message, action }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={44} tone="outline" />
      <Text size={20} weight={300} tone="secondary" align="center">
        {title}
      </Text>
      {message && (
        <Text tone="secondary" align="center">
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 8, paddingVertical: 48, paddingHorizontal: SPACE.form },
  action: { marginTop: SPACE.gutter },
});
