import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PremiumStatus } from '@/components/premium/PremiumStatus';
import { useCheckout } from '@/components/premium/useCheckout';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useServices } from '@/services/services';
import { useBillingStatus } from '@/store/billing';
import { useEntitlement } from '@/store/entitlement';

export function PremiumSettings(): ReactNode {
  const { billing } = useServices();
  const { colours } = useTheme();
  const unlocked = useEntitlement((state) => state.unlocked);
  const isPending = useBillingStatus(({ openPurchase }) => openPurchase === 'pending');
  const { busy, notice, requestUnlock } = useCheckout();

  return (
    <View>
      <SectionHeading title="Premium" />
      <View style={styles.notice}>
        <PremiumStatus />
      </View>
      {!unlocked && (
        <SettingsRow
          label="Unlock Premium"
          caption={
            isPending
              ? 'Your purchase is waiting for approval or payment'
              : 'One purchase for life, with no subscription'
          }
          onPress={() => router.navigate('/paywall')}
        />
      )}
      {billing && (
        <SettingsRow
          label="Restore purchase"
          disabled={busy}
          trailing={busy && <ActivityIndicator aria-hidden color={colours.ink} />}
          onPress={() => requestUnlock('restore')}
        />
      )}
      {notice && <View style={styles.notice}>{notice}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: SPACE.gutter } });
