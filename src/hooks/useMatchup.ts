import { getPreviewResource } from '@/store/preview';
import { teamResource, updatesResource } from '@/store/resources';
import type { Game, Side, Update } from '@league/model';
import type { PreviewReply } from '@league/replies';
import { teamById } from '@league/teams';
import { useEntry, useFetchStatus, type Fetched } from './useResource';
import { useSubscription } from './useSubscription';
import { useTeamGames } from './useTeamGames';

export interface Matchup {
  preview: PreviewReply | null;
  /** Each team's games, oldest first. */
  teamGames: Record<Side, Game[]>;
  updates: Update[];
}

/** Undefined until loaded. A guest team has no route, and so no games. */
function useSeasonGames(teamId: number): Game[] | undefined {
  const season = useEntry(teamResource(teamId), ({ data }) => data?.games);
  const games = useTeamGames(teamId, season);
  if (!teamById(teamId)) return [];
  return season && games;
}

/** What a fan wants to know of a game before its tip, kept current while the screen is visible. */
export function useMatchup({ id, awayTeamId, homeTeamId }: Game): Fetched<Matchup> {
  const previewResource = getPreviewResource(id);
  const teamResources = [awayTeamId, homeTeamId].filter(teamById).map(teamResource);
  const resources = [previewResource, ...teamResources];
  useSubscription([...resources, updatesResource]);

  const preview = useEntry(previewResource, ({ data }) => data);
  const updates = useEntry(updatesResource, ({ data }) => data?.updates) ?? [];
  const away = useSeasonGames(awayTeamId);
  const home = useSeasonGames(homeTeamId);
  const isLoaded = preview !== undefined && away && home;
  const data = isLoaded ? { preview, teamGames: { away, home }, updates } : undefined;
  return { ...useFetchStatus(resources), data };
}
