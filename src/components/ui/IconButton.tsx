import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColourRole } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'style'> {
  icon: IconName;
  label: string;
  tone?: ColourRole;
}

export function IconButton({ icon, label, tone, ...rest }: Props): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.button} {...rest}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
