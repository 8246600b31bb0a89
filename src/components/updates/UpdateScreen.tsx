import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SPACE } from '@/constants/theme';
import { useOpenTabRoot } from '@/hooks/useOpenTabRoot';
import { useUpdate } from '@/hooks/useUpdate';
import { UpdateStory, UpdateStorySkeleton } from './UpdateStory';

function MissingUpdate({ player }: { player?: string }): ReactNode {
  const action = { label: 'See the latest updates', onPress: useOpenTabRoot('updates') };
  return player ? (
    <EmptyState
      icon="checkmark-circle-outline"
      title={`${player} is no longer on the injury report`}
      action={action}
    />
  ) : (
    <EmptyState
      icon="help-circle-outline"
      title="Update not found"
      message="It may have been cleared, withdrawn or replaced by a newer one."
      action={action}
    />
  );
}

export function UpdateScreen(): ReactNode {
  const { id, player: named } = useLocalSearchParams<{ id: string; player?: string | string[] }>();
  const [player] = [named].flat();
  const fetched = useUpdate(id, player);

  return (
    <Loaded from={fetched} subject="this update" skeleton={<UpdateStorySkeleton />}>
      {(update) => (
        <ScreenScrollView gutter={SPACE.form} gap={SPACE.section} onRefresh={fetched.refresh}>
          {update && update.id !== id && (
            <Notice icon="time-outline" message="That report has been replaced by this one." />
          )}
          {update ? <UpdateStory update={update} /> : <MissingUpdate player={player} />}
        </ScreenScrollView>
      )}
    </Loaded>
  );
}
