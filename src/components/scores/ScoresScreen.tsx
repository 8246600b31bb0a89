import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Header, SettingsButton } from '@/components/navigation/Header';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { SPACE } from '@/constants/theme';
import { useSelectedDay, useSlate } from '@/hooks/useSlate';
import { useStandings } from '@/hooks/useStandings';
import { useServices } from '@/services/services';
import { useDevice } from '@/store/device';
import { DateStrip } from './DateStrip';
import { FollowInvitation } from './FollowInvitation';
import { GameCard, GameCardsSkeleton } from './GameCard';

export function ScoresScreen(): ReactNode {
  const { gamesLabel } = useServices();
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
      <Header
        title="Scores"
        left={
          gamesLabel && (
            <Text
              size={12}
              weight={500}
              tone="orange"
              maxFontSizeMultiplier={1.2}
              style={{ marginLeft: 10 }}
            >
              {gamesLabel}
            </Text>
          )
        }
        right={<SettingsButton />}
      />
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
