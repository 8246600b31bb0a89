import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { useScrollProps } from '@/components/ui/useScrollProps';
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
  const scrollProps = useScrollProps({
    gap: SPACE.gutter,
    onRefresh: () => Promise.all([slate.refresh(), standings.refresh()]),
  });

  return (
    <>
      <DateStrip today={today} selected={day} onSelect={selectDay} />
      <Loaded from={slate} subject="scores" skeleton={<GameCardsSkeleton />}>
        {(games) => (
          <ScrollView key={day} testID="slate" {...scrollProps}>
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
          </ScrollView>
        )}
      </Loaded>
    </>
  );
}
