import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack } from '@/components/navigation/Header';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { usePlayer } from '@/hooks/usePlayer';
import { PlayerPage } from './PlayerPage';
import { PlayerSkeleton } from './PlayerSkeleton';

const PLAYER_ID = /^\d{1,10}$/;

function PlayerNotFound(): ReactNode {
  return (
    <EmptyState
      icon="help-circle-outline"
      title="Player not found"
      message="You can search for a player on the Teams tab."
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}

function FetchedPlayer({ id }: { id: number }): ReactNode {
  const { currentGame, ...fetched } = usePlayer(id);
  return (
    <Loaded from={fetched} subject="this player" skeleton={<PlayerSkeleton />}>
      {(reply) =>
        reply ? (
          <PlayerPage reply={reply} currentGame={currentGame} onRefresh={fetched.refresh} />
        ) : (
          <PlayerNotFound />
        )
      }
    </Loaded>
  );
}

export function PlayerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return PLAYER_ID.test(id) ? <FetchedPlayer key={id} id={Number(id)} /> : <PlayerNotFound />;
}
