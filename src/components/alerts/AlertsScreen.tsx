import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { SPACE } from '@/constants/theme';
import { useFavouriteIds } from '@/store/favourites';
import { useLedger, type Ledger, type PendingAlert, type SentAlert } from '@/store/ledger';
import { AlertRow } from './AlertRow';
import { DeliveryNotice } from './DeliveryNotice';

/** Up to 60 alerts can be upcoming, which would push the Arrived section far off screen. */
const INITIAL_UPCOMING_LIMIT = 4;

type Item = { key: string } & (
  | { kind: 'heading' }
  | { kind: 'alert'; alert: PendingAlert | SentAlert }
  | { kind: 'more'; hiddenCount: number }
);

function buildSection(heading: string, alerts: (PendingAlert | SentAlert)[]): Item[] {
  const rows = alerts.map((alert): Item => ({ kind: 'alert', key: heading + alert.id, alert }));
  return rows.length > 0 ? [{ kind: 'heading', key: heading }, ...rows] : [];
}

function buildItems({ pending, sent }: Ledger, upcomingLimit: number): Item[] {
  const [held, upcoming] = partition(orderBy(Object.values(pending), 'at'), 'held');
  const hiddenCount = upcoming.length - upcomingLimit;
  return [
    ...buildSection('Held for Quiet Hours', held),
    ...buildSection('Coming Up', upcoming.slice(0, upcomingLimit)),
    ...(hiddenCount > 0 ? [{ kind: 'more', key: 'more', hiddenCount } as const] : []),
    ...buildSection('Arrived', orderBy(Object.values(sent), 'at', 'desc')),
  ];
}

function NoAlerts(): ReactNode {
  const following = useFavouriteIds().length > 0;
  return (
    <EmptyState
      icon="notifications-outline"
      title="No alerts yet"
      message={
        following
          ? "Your teams' games appear here a week before they tip."
          : 'Follow a team to hear when its games start and end.'
      }
      action={
        following ? undefined : { label: 'Follow teams', onPress: () => router.dismissTo('/teams') }
      }
    />
  );
}

export function AlertsScreen(): ReactNode {
  const [upcomingLimit, setUpcomingLimit] = useState(INITIAL_UPCOMING_LIMIT);
  const items = buildItems(useLedger(), upcomingLimit);
  const scrollProps = useScrollProps({ gutter: SPACE.form });

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    switch (item.kind) {
      case 'heading':
        return (
          <View style={index > 0 && styles.laterHeading}>
            <SectionHeading title={item.key} />
          </View>
        );
      case 'alert':
        return <AlertRow alert={item.alert} />;
      case 'more':
        return (
          <Touchable onPress={() => setUpcomingLimit(Infinity)} style={styles.more}>
            <Text weight={600} tone="orange" align="center">
              Show {item.hiddenCount} more
            </Text>
          </Touchable>
        );
    }
  }

  return (
    <FlashList
      {...scrollProps}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={DeliveryNotice}
      ListEmptyComponent={NoAlerts}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  laterHeading: { paddingTop: SPACE.section },
  more: { justifyContent: 'center' },
});
