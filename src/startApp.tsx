import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { defineCatchUpTask } from './alerts/catchUpTask';
import { ServicesContext, type Services } from './services/services';

/** Call this as the entry loads: a background wake-up runs the entry but mounts nothing. */
export function startApp(services: Services): void {
  const routes = require.context('./app');

  function Rimlight(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  // Already on for phones. In a browser it takes hidden tabs out of layout and the tab order.
  enableScreens();
  void preventAutoHideAsync();
  defineCatchUpTask(services);
  registerRootComponent(Rimlight);
}
