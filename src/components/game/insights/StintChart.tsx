import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { getMatchupColours } from '@/constants/matchupColours';
import { SPACE } from '@/constants/theme';
import { useSize } from '@/hooks/useSize';
import { useTheme } from '@/hooks/useTheme';
import type { Flow } from '@league/flow';
import { getOtherSide } from '@league/game';
import type { Game, Player, Side } from '@league/model';
import type { PlayerStints } from '@league/stints';
import { LeadKey } from '../flow/LeadKey';
import { MarginChart } from '../flow/MarginChart';
import { PLOT_INSET, plotFlow } from '../flow/plot';
import { getPlayerLabel } from './playerLabels';
import { StintRow } from './StintRow';
import { TotalsHeading } from './TotalsColumns';

const MARGIN_CHART_HEIGHT = 140;

interface Props {
  game: Game;
  side: Side;
  flow: Flow;
  playerStints: readonly PlayerStints[];
  teammates: readonly Player[];
}

/** The margin from the point of view of `side`, over its players' stints on the same time axis. */
export function StintChart({ game, side, flow, playerStints, teammates }: Props): ReactNode {
  const teamColours = getMatchupColours(game, useTheme());
  const [{ width }, measure] = useSize();
  const plot = plotFlow(flow, { width, height: MARGIN_CHART_HEIGHT, upperSide: side, headroom: 1 });

  return (
    <View testID="stint-chart" onLayout={measure} style={styles.chart}>
      {width > 0 && (
        <>
          <View aria-hidden>
            <View style={styles.legend}>
              <LeadKey game={game} side={side} direction="up" />
              <LeadKey game={game} side={getOtherSide(side)} direction="down" />
            </View>
            {/* Remounted for each team, as native SVG views cache their clip paths. */}
            <MarginChart key={side} plot={plot} teamColours={teamColours} />
          </View>
          <View style={styles.timeAxis}>
            <TotalsHeading title="On Court" />
            {playerStints.map((player) => (
              <StintRow
                key={player.playerId}
                name={getPlayerLabel(player.playerId, teammates)}
                player={player}
                colour={teamColours[side]}
                periodCount={flow.periods}
                widthPerSecond={(plot.right - plot.left) / flow.totalSeconds}
              />
            ))}
            <Text aria-hidden size={12} tone="secondary" style={styles.note}>
              Each bar is a stint on court, with its plus-minus.
            </Text>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginVertical: SPACE.gutter, marginHorizontal: SPACE.gutter - PLOT_INSET.right },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14 },
  timeAxis: { marginTop: 4, marginLeft: PLOT_INSET.left, marginRight: PLOT_INSET.right },
  note: { marginTop: 8 },
});
