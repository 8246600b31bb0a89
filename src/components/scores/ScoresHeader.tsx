import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AlertsButton } from '@/components/alerts/AlertsButton';
import { Header, SettingsButton } from '@/components/navigation/Header';
import { HideScoresButton } from '@/components/spoilers/HideScoresButton';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/services';

export function ScoresHeader(): ReactNode {
  const { gamesLabel } = useServices();
  return (
    <Header
      title="Scores"
      left={
        <>
          <HideScoresButton />
          {gamesLabel && (
            <Text
              size={12}
              weight={500}
              tone="orange"
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {gamesLabel}
            </Text>
          )}
        </>
      }
      right={
        <>
          <AlertsButton />
          <SettingsButton />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1, alignSelf: 'center' } });
