import { formatRecord } from '@/format/standings';
import { standingsResource } from '@/store/resources';
import type { StandingsReply } from '@league/replies';
import { useEntry, useResource, type Fetched } from './useResource';

/** A screen that shows records calls this once. */
export function useStandings(): Fetched<StandingsReply> {
  return useResource(standingsResource);
}

/** A team's record in the season of `gameId`, as in `27-11`. */
export function useRecord(teamId: number, gameId: number): string | undefined {
  return useEntry(standingsResource, ({ data }) => data && formatRecord(data, teamId, gameId));
}
