import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import type { Game } from '@league/model';
import type { PlayerReply } from '@league/replies';
import type { GameLogEntry } from '@league/season/model';
import { GameLogHeadings, GameLogRow } from './GameLogRow';
import { PlayerOverview } from './PlayerOverview';

type Row = GameLogEntry | 'headings';

/** The column headings' index. `ListHeaderComponent` has index 0. */
const STICKY_ROW_INDICES = [1];

interface Props {
  reply: PlayerReply;
  currentGame: Game | undefined;
  onRefresh(): Promise<void>;
}

/** The game log as a list, whose header is the rest of the page. */
export function PlayerPage({ reply, currentGame, onRefresh }: Props): ReactNode {
  const { games, isCovered } = reply;
  const rows: Row[] = games.length > 0 ? ['headings', ...games] : [];
  return (
    <List
      testID="player-page"
      data={rows}
      keyExtractor={(row) => (row === 'headings' ? row : String(row.gameId))}
      renderItem={({ item }) =>
        item === 'headings' ? <GameLogHeadings /> : <GameLogRow entry={item} />
      }
      stickyHeaderIndices={STICKY_ROW_INDICES}
      onRefresh={onRefresh}
      ListHeaderComponent={<PlayerOverview reply={reply} currentGame={currentGame} />}
      ListEmptyComponent={
        isCovered ? null : (
          <EmptyState
            icon="basketball-outline"
            title="No games yet"
            message="His averages and game log start with his first finished game."
          />
        )
      }
    />
  );
}
