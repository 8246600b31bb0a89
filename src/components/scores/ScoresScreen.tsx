import type { ReactNode } from 'react';
import { UnlistedGamesNotice } from '@/components/spoilers/UnlistedGamesNotice';
import { Loaded } from '@/components/ui/Loaded';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SPACE } from '@/constants/theme';
import { useSelectedDay, useSlate } from '@/hooks/useSlate';
import { useStandings } from '@/hooks/useStandings';
import { useDevice } from '@/store/device';
import { DateStrip } from './DateStrip';
import { DayGames } from './DayGames';
import { EmptyDay } from './EmptyDay';
import { FollowInvitation } from './FollowInvitation';
import { GameCardsSkeleton } from './GameCard';

export function ScoresScreen(): ReactNode {
  const today = useDevice((device) => device.today);
  const [day, selectDay] = useSelectedDay();
  const slate = useSlate(day);
  const standings = useStandings();

  return (
    <>
      <DateStrip today={today} selected={day} onSelect={selectDay} />
      <Loaded from={slate} subject="scores" skeleton={<GameCardsSkeleton />}>
        {({ games, favouriteGames }) => (
          <ScreenScrollView
            key={day}
            testID="slate"
            gap={SPACE.gutter}
            onRefresh={() => Promise.all([slate.refresh(), standings.refresh()])}
          >
            <FollowInvitation />
            <UnlistedGamesNotice />
            <DayGames games={games} />
            {favouriteGames && <EmptyDay favouriteGames={favouriteGames} />}
          </ScreenScrollView>
        )}
      </Loaded>
    </>
  );
}
