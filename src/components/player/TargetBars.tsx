import dayjs from 'dayjs';
import { Fragment, type ReactNode } from 'react';
import { Line, Rect, Svg, Text } from 'react-native-svg';
import { teamAccent } from '@/constants/teamColours';
import { FONT_FAMILIES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useLocalClock } from '@/store/device';
import { localDay } from '@/store/slate';
import { getMatchup } from '@league/season/gameLog';
import type { TargetResult } from '@league/tracker/targetResults';

export const TARGET_BARS_HEIGHT = 170;

/** The target's label is left of the plot, and three lines of labels are under it. */
const PLOT = { left: 26, top: 8, bottom: TARGET_BARS_HEIGHT - 46 };
const BAR_GAP = 6;
const MAX_BAR_WIDTH = 32;
/** In a narrower slot, dates of the usual size would touch. */
const NARROW_SLOT_WIDTH = 27;

interface Props {
  results: readonly TargetResult[];
  target: number;
  teamId: number;
  width: number;
}

/** A bar for each game, filled if it reaches the dashed line at `target` and hollow otherwise. */
export function TargetBars({ results, target, teamId, width }: Props): ReactNode {
  const theme = useTheme();
  const { colours } = theme;
  const { zone } = useLocalClock();
  const teamColour = teamAccent(teamId, theme);
  const maxValue = Math.max(target, ...results.map(({ value }) => value));
  const getY = (value: number): number =>
    PLOT.bottom - (value / maxValue) * (PLOT.bottom - PLOT.top);
  const targetY = getY(target);
  const slotWidth = (width - PLOT.left) / results.length;
  const barWidth = Math.min(slotWidth - BAR_GAP, MAX_BAR_WIDTH);
  const figure = { fill: colours.ink, fontFamily: FONT_FAMILIES[600], fontSize: 13 };
  const caption = {
    fill: colours.secondary,
    fontFamily: FONT_FAMILIES[400],
    fontSize: slotWidth < NARROW_SLOT_WIDTH ? 9 : 10,
  };

  return (
    <Svg width={width} height={TARGET_BARS_HEIGHT}>
      <Line x1={PLOT.left} x2={width} y1={PLOT.bottom} y2={PLOT.bottom} stroke={colours.outline} />
      {results.map(({ entry, value, isReached }, index) => {
        const centreX = PLOT.left + (index + 0.5) * slotWidth;
        return (
          <Fragment key={entry.gameId}>
            <Rect
              x={centreX - barWidth / 2}
              y={getY(value)}
              width={barWidth}
              height={PLOT.bottom - getY(value)}
              fill={isReached ? teamColour : 'none'}
              stroke={isReached ? teamColour : colours.outline}
            />
            <Text {...figure} x={centreX} y={PLOT.bottom + 17} textAnchor="middle">
              {String(value)}
            </Text>
            <Text {...caption} x={centreX} y={PLOT.bottom + 31} textAnchor="middle">
              {getMatchup(entry).opponent.abbreviation}
            </Text>
            <Text {...caption} x={centreX} y={PLOT.bottom + 44} textAnchor="middle">
              {dayjs(localDay(entry.game, zone)).format('M/D')}
            </Text>
          </Fragment>
        );
      })}
      <Line
        x1={PLOT.left}
        x2={width}
        y1={targetY}
        y2={targetY}
        stroke={colours.ink}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
      <Text {...figure} fontSize={11} x={0} y={targetY + 4}>
        {String(target)}
      </Text>
    </Svg>
  );
}
