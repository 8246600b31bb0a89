import { Fragment, useId, type ReactNode } from 'react';
import { ClipPath, Defs, G, Line, Path, Rect, Svg, Text } from 'react-native-svg';
import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { SIDES } from '@league/game';
import type { Side } from '@league/model';
import type { Plot } from './plot';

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

/** One team's half of the chart. */
function LeadArea({ plot, side, colour }: { plot: Plot; side: Side; colour: string }): ReactNode {
  const clipId = useId();
  const tieY = plot.y(0);
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect y={side === plot.upperSide ? 0 : tieY} width={plot.width} height={tieY} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Path d={plot.area} fill={colour} fillOpacity={0.3} />
        <Path d={plot.line} fill="none" stroke={colour} strokeWidth={1.5} strokeLinejoin="round" />
      </G>
    </>
  );
}

interface Props {
  plot: Plot;
  teamColours: Record<Side, string>;
  /** SVG elements to draw over the margin. */
  children?: ReactNode;
}

export function MarginChart({ plot, teamColours, children }: Props): ReactNode {
  return (
    <Svg width={plot.width} height={plot.height}>
      <Grid plot={plot} />
      {SIDES.map((side) => (
        <LeadArea key={side} plot={plot} side={side} colour={teamColours[side]} />
      ))}
      {children}
    </Svg>
  );
}
