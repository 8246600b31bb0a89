import { router } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { markAlertsRead } from '@/alerts/receipts';
import { getReconciler } from '@/alerts/reconciler';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { useVisibleLedger } from '@/hooks/unmasked/useVisibleAlerts';
import { useServices } from '@/services/services';
import { useFavouriteIds } from '@/store/favourites';
import { buildAlertListItems, type AlertListItem } from './alertListItems';
import { AlertRow } from './AlertRow';
import { DeliveryNotice } from './DeliveryNotice';

/** A week of upcoming alerts would push the past ones far off screen. */
const INITIAL_UPCOMING_LIMIT = 4;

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
  const items = buildAlertListItems(useVisibleLedger(), upcomingLimit);
  const reconciler = getReconciler(useServices());

  // On unmount, so that the Unread section stays for the whole visit.
  useEffect(() => {
    return () => void reconciler.updateLedger((ledger) => markAlertsRead(ledger, () => true));
  }, [reconciler]);

  function renderItem({ item, index }: ListRenderItemInfo<AlertListItem>): ReactElement {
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
    <List
      gutter={SPACE.form}
      data={items}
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
