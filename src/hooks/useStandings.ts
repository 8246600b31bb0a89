import { standingsResource } from '@/store/resources';
import { useGames } from '@/store/scoreboard';
import type { StandingsReply } from '@league/replies';
import { useEntry, useResource, type Fetched } from './useResource';

/** The standings, fetched again as games end. A screen that shows records calls this once. */
export function useStandings(): Fetched<StandingsReply> {
  const finals = useGames(
    ({ byId }) => Object.values(byId).filter(({ status }) => status === 'Final').length,
  );
  return useResource(standingsResource, finals);
}

/** A team's record, as in `27-11`. */
export function useRecord(teamId: number): string | undefined {
  return useEntry(standingsResource, ({ data }) => {
    const standing = data?.standings.find((each) => each.teamId === teamId);
    return standing && `${standing.wins}-${standing.losses}`;
  });
}
