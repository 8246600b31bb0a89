import type { ComponentType, ReactElement } from 'react';
import type { PaywallReason } from '@/components/premium/paywallReasons';
import type { Fetched } from '@/hooks/useResource';
import type { GameDetail } from '@/store/gameDetail';
import type { Game } from '@league/model';
import type { GameView } from './useGameView';

export interface SegmentProps {
  /** The latest known state, which can be newer than `detail.game`. */
  game: Game;
  detail: GameDetail;
  view: GameView;
}

export interface PlaceholderProps {
  game: Game;
  fetched: Fetched<GameDetail | null>;
}

export interface PageRow {
  key: string;
  render(): ReactElement;
}

export interface Segment {
  title: string;
  premium?: { reason: PaywallReason; subject: string };
  /** If true, the page says so while the box score trails the game. */
  usesBoxScore: boolean;
  /** If true, the page pads `Body` and spaces its sections. */
  isPadded: boolean;
  hasContent(detail: GameDetail): boolean;
  /** Replaces the parts below until `hasContent`. */
  Placeholder: ComponentType<PlaceholderProps>;
  /** Stays in view under the segment bar. */
  Toolbar?: ComponentType<SegmentProps>;
  /** Floats over the list, under the toolbar. */
  Overlay?: ComponentType<SegmentProps>;
  Body: ComponentType<SegmentProps>;
  /** Virtualized rows that follow `Body`. */
  getRows?(props: SegmentProps): PageRow[];
}
