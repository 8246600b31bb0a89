import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface SettingsRowProps extends Omit<TouchableProps, 'style' | 'children'> {
  label: string;
  caption?: string;
  /** Before the label. */
  icon?: IconName;
  value?: string;
  destructive?: boolean;
  /** In place of the chevron. */
  trailing?: ReactNode;
}

export function SettingsRow({
  label,
  caption,
  icon,
  value,
  destructive,
  trailing,
  ...rest
}: SettingsRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...rest} style={styles.row}>
      {icon && <Icon name={icon} />}
      <View style={styles.words}>
        <Text size={18} weight={destructive ? 500 : 400} tone={destructive ? 'red' : 'ink'}>
          {label}
        </Text>
        {caption && (
          <Text size={13} tone="secondary">
            {caption}
          </Text>
        )}
      </View>
      {value && (
        <Text size={16} tone="secondary">
          {value}
        </Text>
      )}
      {trailing === undefined ? <Icon name="chevron-forward" size={20} tone="idle" /> : trailing}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gutter,
    paddingVertical: 16,
    borderBottomWidth: 1,
    borderColor: colours.rowRule,
  },
  words: { flex: 1 },
}));
