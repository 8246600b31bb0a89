import { useShallow } from 'zustand/react/shallow';
import { useDevice } from '@/store/device';
import { gameResource } from '@/store/gameDetail';
import { getTeamGames } from '@/store/games';
import { getPreviewResource } from '@/store/preview';
import type { Resource } from '@/store/replies';
import { getPlayerResource, updatesResource } from '@/store/resources';
import { scoreboard } from '@/store/scoreboard';
import { getServerTime } from '@/store/serverClock';
import { useGames } from '@/store/spoilers/visible';
import { hasTippedOff } from '@league/game';
import type { Game } from '@league/model';
import type { PlayerReply } from '@league/replies';
import { getCurrentGame } from '@league/tracker/followedGame';
import { useFetchStatus, useResource, type Fetched } from './useResource';
import { useSubscription } from './useSubscription';

interface OpenPlayer extends Fetched<PlayerReply | null> {
  /** Undefined if he is on no roster, or if his team has no such game. */
  currentGame: Game | undefined;
}

function getDetailResource(game: Game): Resource {
  return hasTippedOff(game) ? gameResource(game.id) : getPreviewResource(game.id);
}

/** A player and his team's current game, kept current while the screen is visible. */
export function usePlayer(id: number): OpenPlayer {
  const resource = getPlayerResource(id);
  const { data, failed } = useResource(resource);
  const teamId = data?.player.onRoster ? data.player.teamId : undefined;
  const teamGames = useGames(
    useShallow((games) => (teamId === undefined ? [] : getTeamGames(games, teamId, []))),
  );
  const currentGame = useDevice(({ now }) =>
    teamId === undefined ? undefined : getCurrentGame(teamGames, teamId, getServerTime(now)),
  );
  const shownGames = currentGame ? [currentGame] : [];
  const detailResources = shownGames.map(getDetailResource);

  useSubscription(detailResources);
  // The scoreboard detects a tip. From then on, the game's own resource is polled.
  useSubscription([scoreboard], { polledGames: teamGames.filter((game) => !hasTippedOff(game)) });
  const { staleSince, refresh } = useFetchStatus(
    [resource, scoreboard, updatesResource, ...detailResources],
    shownGames,
  );
  return { data, failed, staleSince, refresh, currentGame };
}
