import { useShallow } from 'zustand/react/shallow';
import { playoffsResource } from '@/store/resources';
import { scoreboard } from '@/store/scoreboard';
import { useGames } from '@/store/spoilers/visible';
import type { Series } from '@league/season/model';
import { useFetchStatus, useResource, type Fetched } from './useResource';
import { useSubscription } from './useSubscription';

interface SeriesLookup {
  series: Series | undefined;
  /** If true, `series` has no wins, and is undefined if its games would tell a covered result. */
  isCovered: boolean;
}

/** One series of the latest playoffs. Its games have the scoreboard's live scores. */
export function useSeries(seriesId: number): Fetched<SeriesLookup> {
  const { data: reply, failed } = useResource(playoffsResource);
  const series = reply?.series.find(({ id }) => id === seriesId);
  const games = useGames(
    useShallow(({ byId }) => series?.games.map((game) => byId[game.id] ?? game) ?? []),
  );
  useSubscription([scoreboard], { polledGames: games });
  const status = useFetchStatus([playoffsResource, scoreboard], games);

  const data = reply && {
    series: series && { ...series, games },
    isCovered: reply.isCovered === true,
  };
  return { ...status, failed, data };
}
