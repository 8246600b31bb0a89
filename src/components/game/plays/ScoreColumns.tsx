import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SIDES } from '@league/game';
import type { Side } from '@league/model';

interface Props extends Record<Side, string | number> {
  size: number;
  stressed?: Side;
}

/** The two right-hand columns of the play-by-play, for its scores and the codes above them. */
export function ScoreColumns({ size, stressed, ...figures }: Props): ReactNode {
  return SIDES.map((side) => (
    <Text
      key={side}
      size={size}
      weight={side === stressed ? 700 : 400}
      tone={side === stressed ? 'ink' : 'secondary'}
      align="right"
      maxFontSizeMultiplier={1.2}
      style={styles.column}
    >
      {figures[side]}
    </Text>
  ));
}

const styles = StyleSheet.create({
  column: { minWidth: 32 },
});
