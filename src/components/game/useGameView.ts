import { useState } from 'react';
import { Animated } from 'react-native';
import type { Game, Play, Side } from '@league/model';
import type { PlayFilter } from '@league/playLog';
import { useFanSide } from './useFanSide';

/** The state that a segment's parts share. It lasts through a visit to another segment. */
export interface GameView {
  boxSide: Side;
  setBoxSide(side: Side): void;
  /** The box score's horizontal offset, which its headings follow. */
  boxScrollX: Animated.Value;
  playFilter: PlayFilter;
  setPlayFilter(filter: PlayFilter): void;
  /** The period at the top of the plays, after a jump to an earlier one. */
  topPeriod: number | undefined;
  setTopPeriod(period: number | undefined): void;
  /** Later plays arrived while the fan was scrolled down. They are withheld, so that no row moves. */
  maxShownSeq: number;
  openPlayerId: number | undefined;
  setOpenPlayerId(playerId: number | undefined): void;
  scrollToSegment(): void;
}

export function useGameView(
  game: Game,
  plays: readonly Play[],
  atTop: boolean,
  scrollToSegment: () => void,
): GameView {
  const [boxSide, setBoxSide] = useState(useFanSide(game));
  const [boxScrollX] = useState(() => new Animated.Value(0));
  const [playFilter, setPlayFilter] = useState<PlayFilter>('All');
  const [topPeriod, setTopPeriod] = useState<number>();
  const [openPlayerId, setOpenPlayerId] = useState<number>();

  const latestSeq = Math.max(0, ...plays.map(({ seq }) => seq));
  const [latestSeqAtTop, setLatestSeqAtTop] = useState(latestSeq);
  if (atTop && latestSeqAtTop !== latestSeq) setLatestSeqAtTop(latestSeq);

  return {
    boxSide,
    setBoxSide,
    boxScrollX,
    playFilter,
    setPlayFilter,
    topPeriod,
    setTopPeriod,
    maxShownSeq: atTop ? Infinity : latestSeqAtTop,
    openPlayerId,
    setOpenPlayerId,
    scrollToSegment,
  };
}
