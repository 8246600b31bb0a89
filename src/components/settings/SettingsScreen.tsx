import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { SpoilerSettings } from '@/components/spoilers/SpoilerSettings';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useServices } from '@/services/services';
import { AlertSettings } from './AlertSettings';
import { DataSettings } from './DataSettings';
import { PremiumAlertOptions } from './PremiumAlertOptions';
import { PremiumSettings } from './PremiumSettings';

export function SettingsScreen(): ReactNode {
  const { SettingsPanel } = useServices();
  return (
    <ScreenScrollView gutter={SPACE.form} gap={SPACE.section}>
      <SpoilerSettings />
      <AlertSettings />
      <PremiumAlertOptions />
      <PremiumSettings />
      <DataSettings />
      {SettingsPanel && <SettingsPanel />}
      <Text size={12} tone="secondary" align="center">
        Rimlight {Constants.expoConfig?.version}
      </Text>
    </ScreenScrollView>
  );
}
