import { useEffect, useState, type ReactNode } from 'react';
import { coversLeagueEvening } from '@/alerts/quietHours';
import { useDevice } from '@/store/device';
import { startTrial } from '@/store/entitlement';
import { useOnboarding } from '@/store/onboarding';
import { savePrefs, usePrefs } from '@/store/prefs';
import { AlertsStep } from './AlertsStep';
import { TeamsStep } from './TeamsStep';

async function finish(): Promise<void> {
  await startTrial();
  await useOnboarding.save({ done: true });
}

function presetQuietHours(): void {
  const { clock, now } = useDevice.getState();
  if (coversLeagueEvening(usePrefs.getState(), clock.zone, now)) savePrefs({ quietOn: true });
}

export function OnboardingScreen(): ReactNode {
  const [step, setStep] = useState<'teams' | 'alerts'>('teams');
  useEffect(() => presetQuietHours(), []);
  return step === 'teams' ? (
    <TeamsStep onDone={() => setStep('alerts')} />
  ) : (
    <AlertsStep onBack={() => setStep('teams')} onDone={finish} />
  );
}
