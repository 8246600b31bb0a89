import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import type { ColourRole } from '@/constants/theme';
import { getEnabledTypes } from '@/store/alertChoices';
import { useIsFavourite } from '@/store/favourites';
import { usePrefs } from '@/store/prefs';
import type { Team } from '@league/model';
import { TeamAlertsSheet } from './TeamAlertsSheet';

/** Renders nothing for a team that is not followed. */
export function TeamAlertsButton({ team, tone }: { team: Team; tone?: ColourRole }): ReactNode {
  const isFollowed = useIsFavourite(team.id);
  const hasAlerts = usePrefs((prefs) => getEnabledTypes(prefs, team.id).length > 0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isFollowed) return null;

  return (
    <>
      <IconButton
        icon={hasAlerts ? 'notifications' : 'notifications-off-outline'}
        label={`${team.name} alerts, ${hasAlerts ? 'on' : 'off'}`}
        tone={tone}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <TeamAlertsSheet team={team} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
