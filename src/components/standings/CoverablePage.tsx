import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import type { Fetched } from '@/hooks/useResource';
import type { Coverable } from '@league/model';

interface Props<T> {
  from: Fetched<T> & { uncover(): void };
  /** A plural noun, such as `standings`. */
  subject: string;
  children(data: T): ReactNode;
}

/** `Loaded`, with one more state for data that hidden scores cover whole. */
export function CoverablePage<T extends Coverable>({
  from,
  subject,
  children,
}: Props<T>): ReactNode {
  return (
    <Loaded from={from} subject={`the ${subject}`} skeleton={<RowsSkeleton />}>
      {(data) =>
        data.isCovered ? (
          <EmptyState
            icon="eye-off-outline"
            title={`${upperFirst(subject)} are hidden`}
            message="They count games that you have not revealed."
            action={{ label: `Show ${subject}`, onPress: from.uncover }}
          />
        ) : (
          children(data)
        )
      }
    </Loaded>
  );
}
