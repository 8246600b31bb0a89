import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BackHeader, goBack } from '@/components/navigation/Header';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { useWatchAlong } from '@/hooks/unmasked/useWatchAlong';
import { useGameDetail } from '@/hooks/useGameDetail';
import { useStandings } from '@/hooks/useStandings';
import { isInPlay } from '@league/game';
import { CoveredGame } from './CoveredGame';
import { GamePage } from './GamePage';
import { GameSkeleton } from './GameSkeleton';
import { StatsPending } from './StatsPending';
import { WatchAlongBar } from './watchAlong/WatchAlongBar';

/** With or without the league's two leading zeros. */
const GAME_ID = /^(00)?\d{1,8}$/;

const PLAIN_HEADER_OPTIONS = { header: () => <BackHeader title="Game" /> };

export function GameScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return GAME_ID.test(id) ? <FollowedGame key={id} id={Number(id)} /> : <NotFoundScreen />;
}

function RemovedGame(): ReactNode {
  return (
    <>
      <Stack.Screen options={PLAIN_HEADER_OPTIONS} />
      <EmptyState
        icon="calendar-clear-outline"
        title="Game no longer listed"
        message="It was taken off the schedule or moved to another date."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </>
  );
}

function FollowedGame({ id }: { id: number }): ReactNode {
  const { game, removed, ...fetched } = useGameDetail(id);
  const rewound = useWatchAlong(id);
  useStandings();

  if (removed) return <RemovedGame />;
  if (game && rewound) {
    const controls = <WatchAlongBar detail={rewound} isLive={isInPlay(game)} />;
    return (
      <GamePage game={rewound.game} fetched={{ ...fetched, data: rewound }} controls={controls} />
    );
  }
  if (game?.isCovered) return <CoveredGame game={game} fetched={fetched} />;
  if (game) return <GamePage game={game} fetched={fetched} />;
  return (
    <>
      <Stack.Screen options={PLAIN_HEADER_OPTIONS} />
      <Loaded from={fetched} subject="this game" skeleton={<GameSkeleton />}>
        {() => <StatsPending />}
      </Loaded>
    </>
  );
}
