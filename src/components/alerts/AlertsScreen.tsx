import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton, Header } from '@/components/navigation/Header';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { SPACE } from '@/constants/theme';
import { useFavouriteIds } from '@/store/favourites';
import { useLedger, type Ledger, type PendingAlert, type SentAlert } from '@/store/ledger';
import { AlertRow } from './AlertRow';
import { DeliveryNotice } from './DeliveryNotice';

/** A string is a heading. */
type Item = string | PendingAlert | SentAlert;

function itemsOf({ pending, sent }: Ledger): Item[] {
  const [held, coming] = partition(orderBy(Object.values(pending), 'at'), 'held');
  const sections = {
    'Held for Quiet Hours': held,
    'Coming Up': coming,
    Arrived: orderBy(Object.values(sent), 'at', 'desc'),
  };
  return Object.entries(sections).flatMap(([heading, alerts]) =>
    alerts.length > 0 ? [heading, ...alerts] : [],
  );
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
  const items = itemsOf(useLedger());
  const scrollProps = useScrollProps({ gutter: SPACE.form });
  return (
    <>
      <Header title="Alerts" left={<BackButton />} />
      <FlashList
        {...scrollProps}
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : `${item.id} ${item.at}`)}
        getItemType={(item) => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={DeliveryNotice}
        ListEmptyComponent={NoAlerts}
        renderItem={({ item, index }) =>
          typeof item === 'string' ? (
            <View style={index > 0 && styles.laterHeading}>
              <SectionHeading title={item} />
            </View>
          ) : (
            <AlertRow alert={item} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  laterHeading: { paddingTop: SPACE.section },
});
