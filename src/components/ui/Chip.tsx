import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { lightTap } from '@/services/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  role: 'checkbox' | 'radio';
  label: string;
  /** What a screen reader says, when that is more than the label. */
  spokenLabel?: string;
  selected: boolean;
  onPress(): void;
  /** A crest or an icon before the label. */
  leading?: ReactNode;
}

export function Chip({ role, label, spokenLabel, selected, onPress, leading }: Props): ReactNode {
  const styles = useStyles();

  function press(): void {
    lightTap();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={selected}
      onPress={press}
      style={[styles.chip, selected && styles.selected]}
    >
      {leading}
      <Text size={16} tone={selected ? 'page' : 'ink'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface GroupProps {
  /** A `group` holds checkboxes. */
  role: 'group' | 'radiogroup';
  label: string;
  children: ReactNode;
}

/** Chips that wrap under a label. */
export function ChipGroup({ role, label, children }: GroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text size={16} weight={500}>
        {label}
      </Text>
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: 6,
    paddingHorizontal: SPACE.gutter,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: RADIUS.card,
  },
  selected: { borderColor: colours.ink, backgroundColor: colours.ink },
  label: { flexShrink: 1 },
  group: { gap: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
}));
