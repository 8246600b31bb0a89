import { updatesResource } from '@/store/resources';
import { getInjuriesByPlayerId, type InjuriesByPlayerId } from '@league/roster';
import { useResource } from './useResource';

/** Reads the league-wide updates, so the request names no player or team. */
export function useInjuries(): InjuriesByPlayerId {
  const { data } = useResource(updatesResource);
  return getInjuriesByPlayerId(data?.updates ?? []);
}
