import type { ReactElement, ReactNode, Ref } from 'react';
import type { ListRenderItem } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { List, type ListRef } from '@/components/ui/List';
import type { Update } from '@league/model';
import { UpdateRow } from './UpdateRow';

/** Keeps the visible rows still when one is added above them. Near the top, it scrolls to the new row. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 10 };

const renderUpdate: ListRenderItem<Update> = ({ item }) => <UpdateRow update={item} />;

interface Props {
  ref?: Ref<ListRef<Update>>;
  updates: readonly Update[];
  empty: ReactElement;
  onRefresh(): Promise<unknown>;
}

export function UpdateList({ ref, updates, empty, onRefresh }: Props): ReactNode {
  return (
    <List
      ref={ref}
      testID="update-list"
      data={updates}
      keyExtractor={({ id }) => id}
      renderItem={renderUpdate}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      onRefresh={onRefresh}
    />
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
