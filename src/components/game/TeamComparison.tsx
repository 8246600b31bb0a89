import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Crest } from '@/components/ui/Crest';
import { Text } from '@/components/ui/Text';
import { getMatchupColours } from '@/constants/matchupColours';
import { DURATION, RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { rate } from '@league/boxScore';
import { SIDES } from '@league/game';
import type { Game, Side } from '@league/model';
import { clubOf, type Club } from '@league/teams';

export interface Measure {
  label: string;
  getValue(side: Side): number | null;
  format(value: number | null): string;
  /** Small print under the value, such as makes and attempts. */
  getNote?(side: Side): string;
}

interface Figure {
  side: Side;
  teamName: string;
  colour: string;
  value: number;
  text: string;
  note: string | undefined;
}

function describeFigure({ teamName, text, note }: Figure): string {
  return note ? `${teamName} ${text} (${note})` : `${teamName} ${text}`;
}

const MeasureRow = memo(function MeasureRow({
  label,
  figures,
}: {
  label: string;
  figures: Figure[];
}): ReactNode {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : DURATION.expand;
  const maxValue = Math.max(...figures.map(({ value }) => value));
  const description = `${label}: ${figures.map(describeFigure).join(', ')}`;

  return (
    <View accessible role="group" aria-label={description} style={styles.row}>
      <Text size={12} align="center">
        {label}
      </Text>
      <View style={styles.halves}>
        {figures.map(({ side, colour, value, text, note }) => {
          const share = rate(value, maxValue) ?? 0;
          const bar = {
            width: `${100 * share}%`,
            opacity: share < 1 ? 0.5 : 1,
            backgroundColor: colour,
            transitionProperty: 'width',
            transitionDuration,
          } as const;
          return (
            <View key={side} style={[styles.half, styles[side]]}>
              <View style={[styles.figure, side === 'home' && styles.trailingFigure]}>
                <Text weight={600}>{text}</Text>
                {note && (
                  <Text size={11} tone="secondary">
                    {note}
                  </Text>
                )}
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
}, isEqual);

function TeamHeading({ club, side }: { club: Club; side: Side }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.half, styles[side]]}>
      <Crest teamId={club.id} code={club.abbreviation} size={32} />
      <Text size={16} weight={500}>
        {club.abbreviation}
      </Text>
    </View>
  );
}

export function TeamComparison({ game, measures }: { game: Game; measures: Measure[] }): ReactNode {
  const styles = useStyles();
  const colours = getMatchupColours(game, useTheme());

  function getFigures({ getValue, format, getNote }: Measure): Figure[] {
    return SIDES.map((side) => ({
      side,
      teamName: clubOf(game, side).name,
      colour: colours[side],
      value: getValue(side) ?? 0,
      text: format(getValue(side)),
      note: getNote?.(side),
    }));
  }

  return (
    <View style={styles.panel}>
      <View style={[styles.halves, styles.teams]}>
        {SIDES.map((side) => (
          <TeamHeading key={side} club={clubOf(game, side)} side={side} />
        ))}
      </View>
      {measures.map((measure) => (
        <MeasureRow key={measure.label} label={measure.label} figures={getFigures(measure)} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  panel: { borderWidth: 1, borderColor: colours.outline, borderRadius: RADIUS.panel },
  teams: { paddingVertical: 10, paddingHorizontal: SPACE.gutter },
  row: {
    justifyContent: 'center',
    minHeight: 64,
    paddingVertical: 4,
    paddingHorizontal: SPACE.gutter,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
  halves: { flexDirection: 'row', gap: 8 },
  half: { flex: 1, alignItems: 'center', gap: 8 },
  away: { flexDirection: 'row' },
  home: { flexDirection: 'row-reverse' },
  figure: { minWidth: 40 },
  trailingFigure: { alignItems: 'flex-end' },
  bar: { height: 8, borderRadius: 4 },
}));
