import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useFavouriteIds } from '@/store/favourites';

export function FollowInvitation(): ReactNode {
  if (useFavouriteIds().length > 0) return null;
  return (
    <Notice
      icon="star-outline"
      message="See your teams first and get their alerts."
      action={{ label: 'Follow teams', onPress: () => router.navigate('/teams') }}
    />
  );
}
