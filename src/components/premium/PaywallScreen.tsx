import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack, Header } from '@/components/navigation/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useEntitlement } from '@/store/entitlement';
import { Checkout } from './Checkout';
import { takeWaitingAction } from './gate';
import { PremiumFeatures } from './PremiumFeatures';
import { PremiumStatus } from './PremiumStatus';

/** Once the unlock arrives, goes back and does what the fan had tapped. */
function useReturnOnUnlock(unlocked: boolean): void {
  const [cameLocked] = useState(!unlocked);
  const returning = useIsFocused() && cameLocked && unlocked;

  useEffect(() => {
    if (!returning) return;
    goBack();
    takeWaitingAction()?.();
  }, [returning]);

  // Closing the paywall drops the tap, so that a later purchase does not replay it.
  useEffect(() => () => void takeWaitingAction(), []);
}

export function PaywallScreen(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const unlocked = useEntitlement((state) => state.unlocked);
  useReturnOnUnlock(unlocked);

  return (
    <>
      <Header
        title="Rimlight Premium"
        left={<IconButton icon="close" label="Close" onPress={goBack} />}
      />
      <ScrollView tabIndex={0} contentContainerStyle={styles.pitch}>
        <View>
          <Text role="heading" aria-level={2} size={28} weight={700} align="center">
            Pay once. Keep it for life.
          </Text>
          <Text size={16} tone="secondary" align="center">
            One purchase, and no subscription.
          </Text>
        </View>
        <PremiumFeatures />
        <PremiumStatus />
      </ScrollView>
      <View style={[styles.checkout, { paddingBottom: bottom + SPACE.form }]}>
        {!unlocked && <Checkout />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pitch: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.section,
    paddingHorizontal: SPACE.form,
  },
  checkout: { gap: SPACE.gutter, paddingTop: SPACE.gutter, paddingHorizontal: SPACE.form },
});
