import type { ReactNode } from 'react';
import { Loaded } from '@/components/ui/Loaded';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { SPACE } from '@/constants/theme';
import type { Fetched } from '@/hooks/useResource';
import type { TeamReply } from '@league/replies';

export type FetchedTeam = Fetched<TeamReply>;

type Squad = Pick<TeamReply, 'roster' | 'depthChart' | 'depthChartDerived'>;

interface Props {
  from: FetchedTeam;
  subject: string;
  skeleton?: ReactNode;
  children(squad: Squad): ReactNode;
}

/** One scrolling page of the team screen. */
export function TeamPage({ from, subject, skeleton, children }: Props): ReactNode {
  return (
    <Loaded from={from} subject={subject} skeleton={skeleton ?? <RowsSkeleton />}>
      {(reply) => (
        // A page with no control on it has to take focus itself for a keyboard to scroll it.
        <ScreenScrollView tabIndex={0} gap={SPACE.gutter} onRefresh={from.refresh}>
          {children(reply)}
        </ScreenScrollView>
      )}
    </Loaded>
  );
}
