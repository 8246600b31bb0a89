import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ColourRole } from '@/constants/theme';
import { formatSigned } from '@/format/stats';
import { formatMinutes } from '@league/clock';
import type { CourtTotals } from '@league/stints';

const MAX_FONT_SCALE = 1.4;
const COLUMN_WIDTH = 38;

/** `seconds` is negative if officials put time back on the clock just after a substitution. */
function roundSeconds(seconds: number): number {
  return Math.max(0, Math.round(seconds));
}

/** Spells out the minutes, which a screen reader would read as a time of day. */
export function describeTotals({ seconds, plusMinus }: CourtTotals): string {
  const rounded = roundSeconds(seconds);
  return `${Math.floor(rounded / 60)} min ${rounded % 60} sec, plus-minus ${formatSigned(plusMinus)}`;
}

function getPlusMinusTone(plusMinus: number): ColourRole {
  if (plusMinus === 0) return 'figure';
  return plusMinus > 0 ? 'green' : 'red';
}

function Cell(props: {
  size?: number;
  weight?: 500 | 600;
  tone: ColourRole;
  children: string;
}): ReactNode {
  const width = COLUMN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return <Text {...props} align="right" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ width }} />;
}

/** The two cells at the end of a player's or a unit's row. */
export function TotalsColumns({ seconds, plusMinus }: CourtTotals): ReactNode {
  return (
    <>
      <Cell tone="figure">{formatMinutes(roundSeconds(seconds))}</Cell>
      <Cell weight={600} tone={getPlusMinusTone(plusMinus)}>
        {formatSigned(plusMinus)}
      </Cell>
    </>
  );
}

export function TotalsHeading({ title }: { title: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={3} size={16} weight={600} style={styles.title}>
        {title}
      </Text>
      <View aria-hidden style={styles.row}>
        {['MIN', '+/-'].map((label) => (
          <Cell key={label} size={12} weight={500} tone="secondary">
            {label}
          </Cell>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
