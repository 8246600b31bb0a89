import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useOpenTabRoot } from '@/hooks/useOpenTabRoot';
import { useFavouriteIds } from '@/store/favourites';

export function FollowInvitation(): ReactNode {
  const openTeams = useOpenTabRoot('teams');
  if (useFavouriteIds().length > 0) return null;
  return (
    <Notice
      icon="star-outline"
      message="See your teams first and get their alerts."
      action={{ label: 'Follow teams', onPress: openTeams }}
    />
  );
}
