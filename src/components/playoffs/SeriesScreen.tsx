import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BackHeader, goBack } from '@/components/navigation/Header';
import { GameCard, GameCardsSkeleton } from '@/components/scores/GameCard';
import { UnlistedGamesNotice } from '@/components/spoilers/UnlistedGamesNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { formatSeriesLine } from '@/format/bracket';
import { useSeries } from '@/hooks/useSeries';

function MissingSeries({ isCovered }: { isCovered: boolean }): ReactNode {
  const action = { label: 'Go back', onPress: goBack };
  return isCovered ? (
    <EmptyState
      icon="eye-off-outline"
      title="This series is hidden"
      message="Its games would give away a result that you have not revealed."
      action={action}
    />
  ) : (
    <EmptyState
      icon="help-circle-outline"
      title="Series not found"
      message="It is not part of the latest playoffs."
      action={action}
    />
  );
}

export function SeriesScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const fetched = useSeries(Number(id));
  const title = fetched.data?.series?.games[0]?.label ?? 'Series';

  return (
    <>
      <Stack.Screen options={{ header: () => <BackHeader title={title} /> }} />
      <Loaded from={fetched} subject="the series" skeleton={<GameCardsSkeleton />}>
        {({ series, isCovered }) =>
          series ? (
            <ScreenScrollView gap={SPACE.gutter} onRefresh={fetched.refresh}>
              {!isCovered && (
                <Text size={18} weight={700} align="center">
                  {formatSeriesLine(series)}
                </Text>
              )}
              <UnlistedGamesNotice />
              {series.games.map((game) => (
                <GameCard key={game.id} game={game} />
              ))}
            </ScreenScrollView>
          ) : (
            <MissingSeries isCovered={isCovered} />
          )
        }
      </Loaded>
    </>
  );
}
