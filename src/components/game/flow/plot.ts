import range from 'lodash/range';
import { elapsedSeconds, periodName, periodSeconds } from '@league/clock';
import type { Flow } from '@league/flow';
import type { Side } from '@league/model';

export const PLOT_INSET = { left: 22, right: 6, top: 6, bottom: 22 };
const GRID_STEP = 5;

export interface PlotLayout {
  width: number;
  height: number;
  /** The team whose leads go up. */
  upperSide: Side;
  /** The margin axis reaches at least this multiple of the largest lead. */
  headroom: number;
}

/** A game's flow in chart coordinates. */
export interface Plot extends PlotLayout {
  x(seconds: number): number;
  y(margin: number): number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** The margins that get a grid line. */
  ticks: number[];
  periods: { name: string; middle: number; end: number }[];
  /** SVG paths: the margin as steps, and the same closed along the line of a tie. */
  line: string;
  area: string;
}

export function plotFlow(flow: Flow, layout: PlotLayout): Plot {
  const { left, top } = PLOT_INSET;
  const right = layout.width - PLOT_INSET.right;
  const bottom = layout.height - PLOT_INSET.bottom;
  const direction = layout.upperSide === 'away' ? 1 : -1;
  const largest = Math.max(1, ...flow.points.map(({ margin }) => Math.abs(margin)));
  const step = Math.ceil((largest * layout.headroom) / 2 / GRID_STEP) * GRID_STEP;

  const x = (seconds: number): number => left + ((right - left) * seconds) / flow.totalSeconds;
  const y = (margin: number): number =>
    top + ((bottom - top) * (direction * margin + 2 * step)) / (4 * step);
  const steps = flow.points.map(({ seconds, margin }) => `H${x(seconds)}V${y(margin)}`);
  const line = `M${left},${y(0)}${steps.join('')}H${x(flow.playedSeconds)}`;

  const periods = range(1, flow.periods + 1).map((period) => {
    const end = elapsedSeconds({ period, clock: '0:00' });
    return { name: periodName(period), middle: x(end - periodSeconds(period) / 2), end: x(end) };
  });
  const ticks = range(-2, 3).map((steps) => steps * step);
  const area = `${line}V${y(0)}Z`;
  return { ...layout, x, y, left, right, top, bottom, ticks, periods, line, area };
}
