import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Loaded } from '@/components/ui/Loaded';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { SPACE } from '@/constants/theme';
import type { Fetched } from '@/hooks/useResource';
import type { TeamReply } from '@league/replies';

export type FetchedTeam = Fetched<TeamReply>;

type Squad = Pick<TeamReply, 'roster' | 'depthChart'>;

interface Props {
  from: FetchedTeam;
  subject: string;
  skeleton?: ReactNode;
  children(squad: Squad): ReactNode;
}

/** One scrolling page of the team screen. */
export function TeamPage({ from, subject, skeleton, children }: Props): ReactNode {
  const scrollProps = useScrollProps({ gap: SPACE.gutter, onRefresh: from.refresh });
  return (
    <Loaded from={from} subject={subject} skeleton={skeleton ?? <RowsSkeleton />}>
      {(reply) => (
        // A page with no control on it has to take focus itself for a keyboard to scroll it.
        <ScrollView tabIndex={0} {...scrollProps}>
          {children(reply)}
        </ScrollView>
      )}
    </Loaded>
  );
}
