import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { Circle, Text } from 'react-native-svg';
import { getMatchupColours } from '@/constants/matchupColours';
import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Flow, FlowPoint } from '@league/flow';
import { SIDES } from '@league/game';
import type { Game } from '@league/model';
import { MarginChart } from './MarginChart';
import { plotFlow, type Plot } from './plot';

export const CHART_HEIGHT = 250;
/** Leaves room over the largest lead for its label. */
const HEADROOM = 1.2;

function LargestLead({
  plot,
  point,
  colour,
}: {
  plot: Plot;
  point: FlowPoint;
  colour: string;
}): ReactNode {
  const { colours } = useTheme();
  const x = plot.x(point.seconds);
  const y = plot.y(point.margin);
  return (
    <>
      <Circle cx={x} cy={y} r={4} fill={colour} />
      <Text
        x={clamp(x, plot.left + 12, plot.right - 12)}
        y={y < plot.y(0) ? y - 8 : y + 18}
        fill={colours.ink}
        fontFamily={FONT_FAMILIES[600]}
        fontSize={12}
        textAnchor="middle"
      >
        {`+${Math.abs(point.margin)}`}
      </Text>
    </>
  );
}

interface Props {
  game: Game;
  flow: Flow;
  width: number;
}

export function FlowChart({ game, flow, width }: Props): ReactNode {
  const theme = useTheme();
  const teamColours = getMatchupColours(game, theme);
  // The away team is always listed first.
  const plot = plotFlow(flow, {
    width,
    height: CHART_HEIGHT,
    upperSide: 'away',
    headroom: HEADROOM,
  });
  return (
    <MarginChart plot={plot} teamColours={teamColours}>
      {SIDES.map((side) => {
        const point = flow.largestLeads[side];
        return (
          point && <LargestLead key={side} plot={plot} point={point} colour={teamColours[side]} />
        );
      })}
      {flow.leadChanges.map(({ play, seconds }) => (
        <Circle
          key={play.seq}
          cx={plot.x(seconds)}
          cy={plot.y(0)}
          r={3}
          fill={theme.colours.page}
          stroke={theme.colours.ink}
          strokeWidth={1.5}
        />
      ))}
    </MarginChart>
  );
}
