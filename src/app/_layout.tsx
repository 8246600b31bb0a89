import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AlertHost } from '@/components/alerts/AlertHost';
import { AppFrame } from '@/components/navigation/AppFrame';
import { layOutScreen } from '@/components/navigation/layOutScreen';
import { StorageWarning } from '@/components/navigation/StorageWarning';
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
      <Stack screenLayout={layOutScreen} screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={!needsOnboarding}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="settings" />
          <Stack.Screen name="alerts" />
          <Stack.Screen name="track" />
          <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
        </Stack.Protected>
        <Stack.Protected guard={needsOnboarding}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      {!needsOnboarding && <AlertHost />}
      <StorageWarning />
    </AppFrame>
  );
}
