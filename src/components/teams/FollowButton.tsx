import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import type { ColourRole } from '@/constants/theme';
import { lightTap } from '@/services/haptics';
import { toggleFavourite, useIsFavourite } from '@/store/favourites';
import type { Team } from '@league/model';
import { fullTeamName } from '@league/teams';

export function FollowButton({ team, tone }: { team: Team; tone?: ColourRole }): ReactNode {
  const followed = useIsFavourite(team.id);

  function toggle(): void {
    lightTap();
    toggleFavourite(team.id);
  }

  return (
    <IconButton
      role="switch"
      aria-checked={followed}
      label={`Follow ${fullTeamName(team)}`}
      icon={followed ? 'star' : 'star-outline'}
      tone={tone ?? (followed ? 'orange' : 'idle')}
      onPress={toggle}
    />
  );
}
