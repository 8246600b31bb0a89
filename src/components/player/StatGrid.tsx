import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Column } from '@/format/columns';
import { themedStyles } from '@/hooks/useTheme';

interface Props<Stats> {
  stats: Stats;
  columns: readonly Column<Stats>[];
  title?: string;
  testID: string;
}

/** A card of values over their labels, four to a row. A column with no value is left out. */
export function StatGrid<Stats>({ stats, columns, title, testID }: Props<Stats>): ReactNode {
  const styles = useStyles();
  const filledColumns = columns.filter(({ format }) => format(stats) !== undefined);
  return (
    <View testID={testID} style={styles.grid}>
      {title && (
        <Text role="heading" aria-level={2} weight={500} align="center" style={styles.title}>
          {title}
        </Text>
      )}
      {filledColumns.map(({ label, name, format }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${name} ${format(stats)}`}
          style={styles.cell}
        >
          <Text size={20} weight={700} maxFontSizeMultiplier={1.2}>
            {format(stats)}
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
  title: { width: '100%', paddingTop: 4, paddingHorizontal: SPACE.gutter },
  cell: { width: '25%', alignItems: 'center', paddingVertical: 6 },
  label: { letterSpacing: 1 },
}));
