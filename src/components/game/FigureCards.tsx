import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface Figure {
  label: string;
  value: string | number;
  note?: string;
}

/** Headline numbers, side by side. */
export function FigureCards({ figures }: { figures: Figure[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cards}>
      {figures.map(({ label, value, note }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={note ? `${label}: ${value}, ${note}` : `${label}: ${value}`}
          style={styles.card}
        >
          <Text size={13} weight={500} align="center">
            {label}
          </Text>
          <Text size={28} weight={700} maxFontSizeMultiplier={1.4}>
            {value}
          </Text>
          {note && (
            <Text size={12} tone="secondary" align="center">
              {note}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  cards: { flexDirection: 'row', gap: SPACE.gutter },
  card: {
    flex: 1,
    alignItems: 'center',
    padding: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
  },
}));
