import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { SPACE } from '@/constants/theme';
import { useUpdate } from '@/hooks/useUpdate';
import { UpdateStory, UpdateStorySkeleton } from './UpdateStory';

const SEE_LATEST = { label: 'See the latest updates', onPress: () => router.navigate('/updates') };

function Gone({ player }: { player?: string }): ReactNode {
  return player ? (
    <EmptyState
      icon="checkmark-circle-outline"
      title={`${player} is no longer on the injury report`}
      action={SEE_LATEST}
    />
  ) : (
    <EmptyState
      icon="help-circle-outline"
      title="Update not found"
      message="It may be an injury that has since been cleared or reported again."
      action={SEE_LATEST}
    />
  );
}

export function UpdateScreen(): ReactNode {
  const { id, player: named } = useLocalSearchParams<{ id: string; player?: string | string[] }>();
  const [player] = [named].flat();
  const fetched = useUpdate(id, player);
  const scrollProps = useScrollProps({
    gutter: SPACE.form,
    gap: SPACE.section,
    onRefresh: fetched.refresh,
  });

  return (
    <Loaded from={fetched} subject="this update" skeleton={<UpdateStorySkeleton />}>
      {(update) => (
        <ScrollView {...scrollProps}>
          {update && update.id !== id && (
            <Notice icon="time-outline" message="That report has been replaced by this one." />
          )}
          {update ? <UpdateStory update={update} /> : <Gone player={player} />}
        </ScrollView>
      )}
    </Loaded>
  );
}
