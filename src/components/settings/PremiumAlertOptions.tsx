import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { withPremium } from '@/components/premium/gate';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { ALERT_TYPE_NAMES } from '@/constants/alertTypes';
import { usePremium } from '@/store/entitlement';
import { PREMIUM_DEFAULTS, savePrefs, START_LEADS, usePrefs } from '@/store/prefs';

interface Option {
  pref: keyof typeof PREMIUM_DEFAULTS;
  label: string;
  caption: string;
  choices: readonly number[];
  describe(choice: number): string;
}

const OPTIONS: Option[] = [
  {
    pref: 'startLeadMinutes',
    label: 'Start alert timing',
    caption: 'Before the listed tip-off',
    choices: START_LEADS,
    describe: (minutes) => (minutes ? `${minutes} min early` : 'At tip-off'),
  },
  {
    pref: 'closeMargin',
    label: 'Close-game margin',
    caption: 'Alert at this margin or less',
    choices: [2, 3, 5, 8, 10],
    describe: (points) => `${points} points`,
  },
  {
    pref: 'closeMinutes',
    label: 'Close-game minutes',
    caption: 'Of Q4 or an overtime',
    choices: [1, 2, 3, 5, 8],
    describe: (minutes) => `Last ${minutes} min`,
  },
];

function OptionRow({ pref, label, caption, choices, describe }: Option): ReactNode {
  const premium = usePremium();
  const current = usePrefs((prefs) => (premium ? prefs : PREMIUM_DEFAULTS)[pref]);
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);

  function choose(choice: number): void {
    savePrefs({ [pref]: choice });
    close();
  }

  return (
    <>
      <SettingsRow
        label={label}
        caption={premium ? caption : 'Needs Premium'}
        value={describe(current)}
        trailing={premium ? undefined : <Icon name="lock-closed-outline" size={20} tone="idle" />}
        onPress={() => withPremium('alertOption', () => setChoosing(true))}
      />
      {choosing && (
        <Dialog title={label} onClose={close}>
          <View role="radiogroup" aria-label={label}>
            {choices.map((choice) => (
              <SettingsRow
                key={choice}
                role="radio"
                aria-checked={choice === current}
                label={describe(choice)}
                trailing={choice === current && <Icon name="checkmark" />}
                onPress={() => choose(choice)}
              />
            ))}
          </View>
          <Button label="Cancel" variant="secondary" onPress={close} />
        </Dialog>
      )}
    </>
  );
}

function TargetAlertRow(): ReactNode {
  const premium = usePremium();
  const alerts = usePrefs((prefs) => prefs.alerts);
  return (
    <ToggleRow
      label={ALERT_TYPE_NAMES.target}
      caption={premium ? "When a player reaches your tracker's target" : 'Needs Premium'}
      on={premium && alerts.target}
      onChange={(target) =>
        withPremium('alertOption', () => savePrefs({ alerts: { ...alerts, target } }))
      }
    />
  );
}

export function PremiumAlertOptions(): ReactNode {
  return (
    <View>
      <SectionHeading title="Premium Alerts" />
      <TargetAlertRow />
      {OPTIONS.map((option) => (
        <OptionRow key={option.pref} {...option} />
      ))}
    </View>
  );
}
