import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { DURATION, SPACE } from '@/constants/theme';
import { formatGameTime, formatScore, NO_FIGURE } from '@/format/stats';
import { useSize } from '@/hooks/useSize';
import { themedStyles } from '@/hooks/useTheme';
import { flowOf } from '@league/flow';
import { SIDES } from '@league/game';
import type { Game, Play } from '@league/model';
import { clubOf } from '@league/teams';
import { FigureCards } from '../FigureCards';
import { CHART_HEIGHT, FlowChart } from './FlowChart';
import { LeadKey } from './LeadKey';

const motion = css.create({
  reveal: {
    animationName: { from: { width: '0%' }, to: { width: '100%' } },
    animationDuration: 2 * DURATION.expand,
    animationTimingFunction: 'ease-out',
  },
});

function Legend({ game }: { game: Game }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      {SIDES.map((side) => (
        <LeadKey key={side} game={game} side={side} direction={side === 'away' ? 'up' : 'down'} />
      ))}
      <View style={styles.key}>
        <View style={styles.ring} />
        <Text size={13}>Lead change</Text>
      </View>
    </View>
  );
}

export function GameFlow({ game, plays }: { game: Game; plays: readonly Play[] }): ReactNode {
  const styles = useStyles();
  const animated = !useReducedMotion();
  const [{ width }, measure] = useSize();
  const flow = flowOf(plays);

  return (
    <View style={styles.flow}>
      <Legend game={game} />
      <View
        accessible
        role="img"
        aria-label={`Chart of the score margin across ${flow.totalSeconds / 60} minutes`}
        onLayout={measure}
        style={styles.chart}
      >
        {width > 0 && (
          <Animated.View style={[styles.window, animated && motion.reveal]}>
            <FlowChart game={game} flow={flow} width={width} />
          </Animated.View>
        )}
      </View>
      <FigureCards
        figures={[
          { label: 'Lead changes', value: flow.leadChanges.length },
          { label: 'Times tied', value: flow.timesTied },
        ]}
      />
      <FigureCards
        figures={SIDES.map((side) => {
          const lead = flow.largestLeads[side];
          return {
            label: `${clubOf(game, side).abbreviation} largest lead`,
            value: lead ? Math.abs(lead.margin) : NO_FIGURE,
            note: lead ? `${formatScore(lead.play)} · ${formatGameTime(lead.play)}` : 'No lead',
          };
        })}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  flow: { gap: SPACE.gutter },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  ring: { width: 8, height: 8, borderRadius: 4, borderWidth: 1.5, borderColor: colours.ink },
  chart: { height: CHART_HEIGHT },
  window: { overflow: 'hidden' },
}));
