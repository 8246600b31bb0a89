import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SPACE } from '@/constants/theme';
import { useSelectedDay, useSlate } from '@/hooks/useSlate';
import { useStandings } from '@/hooks/useStandings';
import { useDevice } from '@/store/device';
import { DateStrip } from './DateStrip';
import { FollowInvitation } from './FollowInvitation';
import { GameCard, GameCardsSkeleton } from './GameCard';

export function ScoresScreen(): ReactNode {
  const today = useDevice((device) => device.today);
  const [day, selectDay] = useSelectedDay();
  const slate = useSlate(day);
  const standings = useStandings();

  return (
    <>
      <DateStrip today={today} selected={day} onSelect={selectDay} />
      <Loaded from={slate} subject="scores" skeleton={<GameCardsSkeleton />}>
        {(games) => (
          <ScreenScrollView
            key={day}
            testID="slate"
            gap={SPACE.gutter}
            onRefresh={() => Promise.all([slate.refresh(), standings.refresh()])}
          >
            <FollowInvitation />
            {games.map((game) => (
              <GameCard key={game.id} game={game} />
            ))}
            {games.length === 0 && (
              <EmptyState
                icon="calendar-clear-outline"
                title="No games scheduled"
                message="Days with games are marked with a dot."
              />
            )}
          </ScreenScrollView>
        )}
      </Loaded>
    </>
  );
}
