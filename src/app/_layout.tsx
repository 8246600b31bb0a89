import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AlertHost } from '@/components/alerts/AlertHost';
import { AppFrame } from '@/components/navigation/AppFrame';
import { BackHeader } from '@/components/navigation/Header';
import { ModalAllowedProvider } from '@/components/navigation/ModalAllowedProvider';
import { StorageWarning } from '@/components/navigation/StorageWarning';
import { PaywallHeader } from '@/components/premium/PaywallScreen';
import { useBillingSync } from '@/hooks/useBillingSync';
import { useDeviceWatch } from '@/hooks/useDeviceWatch';
import { useLaunch } from '@/hooks/useLaunch';
import { useLeagueSync } from '@/hooks/useLeagueSync';
import { useNeedsOnboarding } from '@/store/onboarding';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function RootLayout(): ReactNode {
  useDeviceWatch();
  useLeagueSync();
  useBillingSync();
  const needsOnboarding = useNeedsOnboarding();
  if (!useLaunch()) return null;

  return (
    <AppFrame>
      <ModalAllowedProvider>
        <Stack screenOptions={{ header: () => <BackHeader /> }}>
          <Stack.Protected guard={!needsOnboarding}>
            <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
            <Stack.Screen
              name="settings"
              options={{ header: () => <BackHeader title="Settings" /> }}
            />
            <Stack.Screen name="alerts" options={{ header: () => <BackHeader title="Alerts" /> }} />
            <Stack.Screen name="track" />
            <Stack.Screen
              name="paywall"
              options={{
                presentation: 'modal',
                animation: 'slide_from_bottom',
                // A stack's first screen, as after a deep link, is never presented as a modal.
                header: ({ back }) => <PaywallHeader modal={back !== undefined} />,
              }}
            />
          </Stack.Protected>
          <Stack.Protected guard={needsOnboarding}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
        {!needsOnboarding && <AlertHost />}
        <StorageWarning />
      </ModalAllowedProvider>
    </AppFrame>
  );
}
