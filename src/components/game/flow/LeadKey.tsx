import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { getMatchupColours } from '@/constants/matchupColours';
import { useTheme } from '@/hooks/useTheme';
import type { Game, Side } from '@league/model';
import { clubOf } from '@league/teams';

const TRIANGLE_PATHS = { up: 'M0,9H10L5,1Z', down: 'M0,1H10L5,9Z' };

interface Props {
  game: Game;
  side: Side;
  direction: keyof typeof TRIANGLE_PATHS;
}

/** The legend entry for one team's half of a margin chart. */
export function LeadKey({ game, side, direction }: Props): ReactNode {
  const colour = getMatchupColours(game, useTheme())[side];
  return (
    <View style={styles.key}>
      <Svg width={10} height={10}>
        <Path d={TRIANGLE_PATHS[direction]} fill={colour} />
      </Svg>
      <Text size={13}>{clubOf(game, side).name} lead</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
