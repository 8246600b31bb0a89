import { useState } from 'react';
import type { Play } from '@league/model';
import { playLog, type LogEntry, type PlayFilter } from '@league/playLog';

interface LiveLog {
  log: LogEntry[];
  /** How many plays are being kept out of it. */
  waiting: number;
}

/** New plays wait while the fan reads further down, so nothing moves. Corrections show at once. */
export function usePlayLog(plays: readonly Play[], filter: PlayFilter, atTop: boolean): LiveLog {
  const latest = Math.max(0, ...plays.map(({ seq }) => seq));
  const [admitted, admit] = useState(latest);
  if (atTop && admitted !== latest) admit(latest);
  // Not `admitted` alone, which is one render behind and would build the log twice more.
  const maxSeq = atTop ? latest : admitted;

  const isWaiting = (entry: LogEntry): boolean => entry.kind === 'play' && entry.play.seq > maxSeq;
  const shown = plays.filter(({ seq }) => seq <= maxSeq);
  return {
    log: playLog(shown, filter),
    waiting: shown.length < plays.length ? playLog(plays, filter).filter(isWaiting).length : 0,
  };
}
