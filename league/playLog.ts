import groupBy from 'lodash/groupBy';
import { swingsOf, type Swing } from './clutch';
import type { Game, Play } from './model';
import { isSubstitution } from './plays';
import { findGameWinner } from './recap';

export const PLAY_FILTERS = ['All', 'Scoring', 'Clutch'] as const;

export type PlayFilter = (typeof PLAY_FILTERS)[number];
export type Highlight = 'Game winner' | 'Clutch' | 'Tie' | 'Lead change';

export interface PlayEntry {
  kind: 'play';
  key: string;
  play: Play;
  scored: boolean;
  highlight: Highlight | null;
}

interface SubstitutionsEntry {
  kind: 'substitutions';
  key: string;
  /** Consecutive, and at the same clock. */
  plays: [Play, ...Play[]];
}

export type LogEntry =
  PlayEntry | SubstitutionsEntry | { kind: 'period'; key: string; period: number };

const FILTER_PREDICATES: Record<PlayFilter, (entry: PlayEntry) => boolean> = {
  All: () => true,
  Scoring: ({ scored }) => scored,
  Clutch: ({ play }) => play.isClutch,
};

function getHighlight(play: Play, { lateAndClose, tie, leadChange }: Swing): Highlight | null {
  if (!play.isClutch) return null;
  if (lateAndClose || !(tie || leadChange)) return 'Clutch';
  return tie ? 'Tie' : 'Lead change';
}

/** The plays that pass `filter`, given a game's plays from the tip. Both are oldest first. */
export function getPlayEntries(
  game: Game,
  plays: readonly Play[],
  filter: PlayFilter,
): PlayEntry[] {
  const gameWinner = findGameWinner(game, plays);
  const entries = swingsOf(plays).map((swing, index): PlayEntry => {
    const play = plays[index]!;
    const highlight = play === gameWinner ? 'Game winner' : getHighlight(play, swing);
    return { kind: 'play', key: `play ${play.seq}`, play, scored: swing.scored, highlight };
  });
  return entries.filter(FILTER_PREDICATES[filter]);
}

function groupSubstitutions(entries: readonly PlayEntry[]): LogEntry[] {
  const grouped: LogEntry[] = [];
  for (const entry of entries) {
    const { key, play } = entry;
    const previous = grouped.at(-1);
    if (!isSubstitution(play)) {
      grouped.push(entry);
    } else if (previous?.kind === 'substitutions' && previous.plays[0].clock === play.clock) {
      previous.plays.push(play);
    } else {
      grouped.push({ kind: 'substitutions', key, plays: [play] });
    }
  }
  return grouped;
}

/** Turns `entries`, oldest first, into rows: newest first, under a heading for each period. */
export function buildPlayLog(entries: readonly PlayEntry[]): LogEntry[] {
  const entriesByPeriod = groupBy(entries, ({ play }) => play.period);
  return Object.entries(entriesByPeriod)
    .flatMap(([period, periodEntries]): LogEntry[] => [
      ...groupSubstitutions(periodEntries),
      { kind: 'period', key: `period ${period}`, period: Number(period) },
    ])
    .reverse();
}
