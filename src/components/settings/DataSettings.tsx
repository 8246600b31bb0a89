import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clearAlerts } from '@/alerts/clearAlerts';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { ResultNotice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SPACE } from '@/constants/theme';
import { useServices, type Services } from '@/services/services';
import { useFavourites } from '@/store/favourites';
import { usePrefs } from '@/store/prefs';
import { clearLeagueData } from '@/store/query/eviction';
import { useSpoilerChoices } from '@/store/spoilers/choices';
import { useTrackers } from '@/store/trackers';

const RESULTS = {
  cleared: { icon: 'checkmark-circle-outline', message: 'All data is cleared.' },
  failed: { icon: 'alert-circle-outline', message: "Couldn't clear everything. Try again." },
} as const;

/** Leaves the trial and the unlock alone. */
async function clearAllData(services: Services): Promise<boolean> {
  // The fan's choices go first, or the alerts would be planned again from them.
  const stores = [useFavourites, useTrackers, usePrefs, useSpoilerChoices];
  const saved = await Promise.all(stores.map((store) => store.reset()));
  await Promise.all([clearLeagueData(), clearAlerts(services)]);
  return saved.every(Boolean);
}

export function DataSettings(): ReactNode {
  const services = useServices();
  const [step, setStep] = useState<'asking' | keyof typeof RESULTS>();

  async function clear(): Promise<void> {
    const cleared = await clearAllData(services).catch(() => false);
    setStep(cleared ? 'cleared' : 'failed');
  }

  return (
    <View>
      <SectionHeading title="Your Data" />
      <SettingsRow
        destructive
        label="Clear all data"
        caption="Stored only on this device. Rimlight collects nothing."
        trailing={null}
        onPress={() => setStep('asking')}
      />
      {step === 'asking' && (
        <ConfirmDialog
          title="Clear all data?"
          message="This removes your favourites, trackers, settings, saved games, badges and pending alerts. Your trial or purchase is kept."
          confirmLabel="Clear"
          onConfirm={clear}
          onClose={() => setStep(undefined)}
        />
      )}
      {step && step !== 'asking' && (
        <View style={styles.result}>
          <ResultNotice {...RESULTS[step]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ result: { marginTop: SPACE.gutter } });
