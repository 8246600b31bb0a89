import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import type { ColourRole } from '@/constants/theme';
import { lightTap } from '@/services/haptics';
import { getEnabledTypes, toggleGameMuted } from '@/store/alertChoices';
import { useFavouriteIds } from '@/store/favourites';
import { usePrefs } from '@/store/prefs';
import { useVisibleReplies } from '@/store/spoilers/visible';
import { getCurrentTeamId } from '@/store/trackerReading';
import { useTrackers } from '@/store/trackers';
import { involvesAny } from '@league/game';
import type { Game } from '@league/model';

function useCanAlert(game: Game): boolean {
  const prefs = usePrefs();
  const teamIds = useFavouriteIds().filter((id) => getEnabledTypes(prefs, id).length > 0);
  const { trackers } = useTrackers();
  const hasTrackedPlayer = useVisibleReplies((replies) =>
    trackers.some((tracker) => involvesAny(game, [getCurrentTeamId(tracker, replies)])),
  );
  return game.status !== 'Final' && (involvesAny(game, teamIds) || hasTrackedPlayer);
}

/** Renders nothing for a game that can raise no alert for this fan. */
export function GameMuteButton({ game, tone }: { game: Game; tone?: ColourRole }): ReactNode {
  const isMuted = usePrefs(({ mutedGameIds }) => mutedGameIds.includes(game.id));
  if (!useCanAlert(game)) return null;

  function toggleMuted(): void {
    lightTap();
    toggleGameMuted(game.id);
  }

  return (
    <IconButton
      role="switch"
      aria-checked={!isMuted}
      label="Alerts for this game"
      icon={isMuted ? 'notifications-off-outline' : 'notifications'}
      tone={tone}
      onPress={toggleMuted}
    />
  );
}
