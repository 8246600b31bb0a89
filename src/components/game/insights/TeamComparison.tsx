import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Crest } from '@/components/ui/Crest';
import { Text } from '@/components/ui/Text';
import { teamAccent } from '@/constants/teamColours';
import { DURATION, RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { rate } from '@league/boxScore';
import { SIDES } from '@league/game';
import type { Game, Side } from '@league/model';
import { clubOf } from '@league/teams';

export interface Measure {
  label: string;
  of(side: Side): number | null;
  format(figure: number | null): string;
}

function MeasureRow({ game, measure }: { game: Game; measure: Measure }): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const transitionDuration = useReducedMotion() ? 0 : DURATION.expand;
  const { label, of, format } = measure;
  const larger = Math.max(...SIDES.map((side) => of(side) ?? 0));
  const spoken = SIDES.map((side) => `${clubOf(game, side).name} ${format(of(side))}`);

  return (
    <View accessible role="group" aria-label={`${label}: ${spoken.join(', ')}`} style={styles.row}>
      <Text size={12} align="center">
        {label}
      </Text>
      <View style={styles.halves}>
        {SIDES.map((side) => {
          const share = rate(of(side) ?? 0, larger) ?? 0;
          const bar = {
            width: `${100 * share}%`,
            opacity: share < 1 ? 0.5 : 1,
            backgroundColor: teamAccent(game[`${side}TeamId`], theme),
            transitionProperty: 'width',
            transitionDuration,
          } as const;
          return (
            <View key={side} style={[styles.half, styles[side]]}>
              <View style={[styles.figure, styles[side]]}>
                <Text weight={600}>{format(of(side))}</Text>
              </View>
              <View style={[styles.half, styles[side]]}>
                <Animated.View style={[styles.bar, bar]} />
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

export function TeamComparison({ game, measures }: { game: Game; measures: Measure[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={[styles.halves, styles.teams]}>
        {SIDES.map((side) => (
          <View key={side} style={[styles.half, styles[side]]}>
            <Crest
              teamId={game[`${side}TeamId`]}
              code={clubOf(game, side).abbreviation}
              size={32}
            />
            <Text size={16} weight={500}>
              {clubOf(game, side).abbreviation}
            </Text>
          </View>
        ))}
      </View>
      {measures.map((measure) => (
        <MeasureRow key={measure.label} game={game} measure={measure} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  panel: { borderWidth: 1, borderColor: colours.outline, borderRadius: RADIUS.panel },
  teams: { paddingVertical: 10, paddingHorizontal: SPACE.gutter },
  row: {
    justifyContent: 'center',
    gap: 2,
    minHeight: 64,
    paddingHorizontal: SPACE.gutter,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
  halves: { flexDirection: 'row', gap: 8 },
  half: { flex: 1, alignItems: 'center', gap: 8 },
  away: { flexDirection: 'row' },
  home: { flexDirection: 'row-reverse' },
  figure: { minWidth: 40 },
  bar: { height: 8, borderRadius: 4 },
}));
