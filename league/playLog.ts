import groupBy from 'lodash/groupBy';
import { swingsOf, type Swing } from './clutch';
import type { Play } from './model';

export const PLAY_FILTERS = ['All', 'Scoring', 'Clutch'] as const;

export type PlayFilter = (typeof PLAY_FILTERS)[number];
export type Highlight = 'Clutch' | 'Tie' | 'Lead change';

export interface LoggedPlay {
  kind: 'play';
  key: string;
  play: Play;
  scored: boolean;
  highlight: Highlight | null;
}

export type LogEntry = LoggedPlay | { kind: 'period'; key: string; period: number };

const KEEPS: Record<PlayFilter, (logged: LoggedPlay) => boolean> = {
  All: () => true,
  Scoring: ({ scored }) => scored,
  Clutch: ({ play }) => play.isClutch,
};

function highlightOf({ lateAndClose, tie, leadChange }: Swing): Highlight {
  if (lateAndClose || !(tie || leadChange)) return 'Clutch';
  return tie ? 'Tie' : 'Lead change';
}

/** Turns a game's plays, oldest first, into a log: newest first, under a heading for each period. */
export function playLog(plays: readonly Play[], filter: PlayFilter): LogEntry[] {
  const swings = swingsOf(plays);
  const logged = plays.map((play, index): LoggedPlay => {
    const swing = swings[index]!;
    const highlight = play.isClutch ? highlightOf(swing) : null;
    return { kind: 'play', key: `play ${play.seq}`, play, scored: swing.scored, highlight };
  });
  const byPeriod = groupBy(logged.filter(KEEPS[filter]), ({ play }) => play.period);
  return Object.entries(byPeriod)
    .flatMap(([period, group]): LogEntry[] => [
      ...group,
      { kind: 'period', key: `period ${period}`, period: Number(period) },
    ])
    .reverse();
}
