import { formatRecord, formatTeamStanding } from '@/format/standings';
import { getCurrentSeason } from '@/store/games';
import { standingsResource } from '@/store/resources';
import { useGames } from '@/store/spoilers/visible';
import { isPostseason } from '@league/gameId';
import type { Team } from '@league/model';
import type { StandingsReply } from '@league/replies';
import { useEntry, useResource, type Fetched } from './useResource';

/** A screen that shows records calls this once. */
export function useStandings(): Fetched<StandingsReply> {
  return useResource(standingsResource);
}

/** A team's record in the season of `gameId`, as in `27-11`. A postseason game has none. */
export function useRecord(teamId: number, gameId: number): string | undefined {
  return useEntry(standingsResource, ({ data }) =>
    data && !isPostseason(gameId) ? formatRecord(data, teamId, gameId) : undefined,
  );
}

/** A team's record and rank in the current season. It also calls `useStandings`. */
export function useTeamStanding(team: Team): string | undefined {
  const { data } = useStandings();
  const currentSeason = useGames(getCurrentSeason);
  return data && formatTeamStanding(data, team, currentSeason);
}
