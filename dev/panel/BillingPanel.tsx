import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PremiumStatus } from '@/components/premium/PremiumStatus';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { APPROVAL_DELAY, OUTCOMES, useLocalBilling } from '@dev/billing/localBilling';
import { forgetUnlock, moveTrialToDay, undoPurchase } from '@dev/billing/scenarios';
import { SECOND } from '@league/calendar';

const CAPTIONS: Record<(typeof OUTCOMES)[number], string> = {
  Grant: 'A purchase succeeds.',
  Cancel: 'A purchase is cancelled.',
  Pending: `A purchase completes after ${APPROVAL_DELAY / SECOND} seconds, even with the app closed.`,
  Offline: 'The price, a purchase and Restore fail.',
  Hang: 'Every call waits until you choose another answer.',
};

const SCENARIOS = [
  { label: 'Jump to day 4', caption: 'Ends the trial', onPress: () => moveTrialToDay(4) },
  { label: 'Back to day 1', caption: 'Starts the trial again', onPress: () => moveTrialToDay(1) },
  {
    label: 'Forget the unlock',
    caption: 'As after a reinstall: try Restore',
    onPress: forgetUnlock,
  },
  { label: 'Undo the purchase', caption: 'Empties the store account too', onPress: undoPurchase },
];

export function BillingPanel(): ReactNode {
  const chosen = useLocalBilling(({ outcome }) => outcome);
  return (
    <View>
      <View style={styles.controls}>
        <SectionHeading title="Dev Billing" />
        <ChipGroup role="radiogroup" label="The store's answer">
          {OUTCOMES.map((outcome) => (
            <Chip
              key={outcome}
              role="radio"
              label={outcome}
              selected={outcome === chosen}
              onPress={() => useLocalBilling.setState({ outcome })}
            />
          ))}
        </ChipGroup>
        <Text tone="secondary">{CAPTIONS[chosen]}</Text>
        <PremiumStatus />
      </View>
      {SCENARIOS.map((scenario) => (
        <SettingsRow key={scenario.label} {...scenario} trailing={null} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACE.gutter } });
