import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PauseWhenCovered } from '@/components/ui/PauseWhenCovered';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { useIncrementalItems } from '@/hooks/useIncrementalItems';
import type { Update } from '@league/model';
import { UpdateRow } from './UpdateRow';

/** Holding a row in place would hide the new items and search results that land above it. */
const UNANCHORED = { disabled: true };

/** Short, because a keystroke can change every row that is drawn. */
const DRAW_DISTANCE = 100;

const renderUpdate: ListRenderItem<Update> = ({ item }) => <UpdateRow update={item} />;

interface Props {
  ref?: Ref<FlashListRef<Update>>;
  updates: readonly Update[];
  empty: ReactElement;
  onRefresh(): Promise<unknown>;
}

/** Rows are keyed by place, so new results fill them in the order that a screen reader follows. */
export function UpdateList({ ref, updates, empty, onRefresh }: Props): ReactNode {
  const rows = useIncrementalItems(updates);
  const scrollProps = useScrollProps({ onRefresh });
  return (
    <PauseWhenCovered>
      <FlashList
        ref={ref}
        data={rows}
        drawDistance={DRAW_DISTANCE}
        renderItem={renderUpdate}
        ListEmptyComponent={empty}
        maintainVisibleContentPosition={UNANCHORED}
        {...scrollProps}
      />
    </PauseWhenCovered>
  );
}

export function NoUpdates(): ReactNode {
  return (
    <EmptyState
      icon="newspaper-outline"
      title="No updates"
      message="Injuries, trades and lineup changes appear here as they are reported."
    />
  );
}
