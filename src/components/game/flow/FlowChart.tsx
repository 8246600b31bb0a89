import clamp from 'lodash/clamp';
import { Fragment, useId, type ReactNode } from 'react';
import { Circle, ClipPath, Defs, G, Line, Path, Rect, Svg, Text } from 'react-native-svg';
import { getMatchupColours } from '@/constants/matchupColours';
import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Flow } from '@league/flow';
import { SIDES } from '@league/game';
import type { Game, Side } from '@league/model';
import { CHART_HEIGHT, plotFlow, type Plot } from './plot';

function Grid({ plot }: { plot: Plot }): ReactNode {
  const { colours } = useTheme();
  const { y, left, right, top, bottom } = plot;
  const label = { fill: colours.secondary, fontFamily: FONT_FAMILIES[400], fontSize: 11 };
  return (
    <>
      {plot.periods.map(({ name, middle, end }) => (
        <Fragment key={name}>
          <Line x1={end} x2={end} y1={top} y2={bottom} stroke={colours.rule} />
          <Text {...label} x={middle} y={bottom + 16} textAnchor="middle">
            {name}
          </Text>
        </Fragment>
      ))}
      {plot.ticks.map((margin) => (
        <Fragment key={margin}>
          <Line
            x1={left}
            x2={right}
            y1={y(margin)}
            y2={y(margin)}
            stroke={margin === 0 ? colours.outline : colours.rowRule}
          />
          <Text {...label} x={left - 6} y={y(margin) + 4} textAnchor="end">
            {String(Math.abs(margin))}
          </Text>
        </Fragment>
      ))}
    </>
  );
}

interface Props {
  game: Game;
  flow: Flow;
  width: number;
}

/** One team's half of the chart, with a mark on its largest lead. */
function Leads({ game, flow, width, plot, side }: Props & { plot: Plot; side: Side }): ReactNode {
  const theme = useTheme();
  const half = useId();
  const colour = getMatchupColours(game, theme)[side];
  const { x, y, left, right } = plot;
  const largest = flow.largestLeads[side];

  return (
    <>
      <Defs>
        <ClipPath id={half}>
          <Rect y={side === 'away' ? 0 : y(0)} width={width} height={y(0)} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${half})`}>
        <Path d={plot.area} fill={colour} fillOpacity={0.3} />
        <Path d={plot.line} fill="none" stroke={colour} strokeWidth={1.5} strokeLinejoin="round" />
      </G>
      {largest && (
        <>
          <Circle cx={x(largest.seconds)} cy={y(largest.margin)} r={4} fill={colour} />
          <Text
            x={clamp(x(largest.seconds), left + 12, right - 12)}
            y={y(largest.margin) + (side === 'away' ? -8 : 18)}
            fill={theme.colours.ink}
            fontFamily={FONT_FAMILIES[600]}
            fontSize={12}
            textAnchor="middle"
          >
            {`+${Math.abs(largest.margin)}`}
          </Text>
        </>
      )}
    </>
  );
}

export function FlowChart(props: Props): ReactNode {
  const { colours } = useTheme();
  const { flow, width } = props;
  const plot = plotFlow(flow, width);
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Grid plot={plot} />
      {SIDES.map((side) => (
        <Leads key={side} {...props} plot={plot} side={side} />
      ))}
      {flow.leadChanges.map(({ play, seconds }) => (
        <Circle
          key={play.seq}
          cx={plot.x(seconds)}
          cy={plot.y(0)}
          r={3}
          fill={colours.page}
          stroke={colours.ink}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
