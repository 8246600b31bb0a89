import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { PlayerGameLine } from '@league/model';
import { PLAYER_COLUMNS } from '../box/columns';

export function StatGrid({ line }: { line: PlayerGameLine }): ReactNode {
  const styles = useStyles();
  const columns = PLAYER_COLUMNS.filter(({ format }) => format(line) !== undefined);
  return (
    <View testID="player-line" style={styles.grid}>
      {columns.map(({ label, name, format }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${name} ${format(line)}`}
          style={styles.cell}
        >
          <Text size={20} weight={700} maxFontSizeMultiplier={1.2}>
            {format(line)}
          </Text>
          <Text
            size={10}
            weight={500}
            tone="secondary"
            maxFontSizeMultiplier={1.4}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
  },
  cell: { width: '25%', alignItems: 'center', paddingVertical: 6 },
  label: { letterSpacing: 1 },
}));
