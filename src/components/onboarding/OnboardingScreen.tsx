import { useState, type ReactNode } from 'react';
import { startTrial } from '@/store/entitlement';
import { useOnboarding } from '@/store/onboarding';
import { AlertsStep } from './AlertsStep';
import { TeamsStep } from './TeamsStep';

async function finish(): Promise<void> {
  await startTrial();
  await useOnboarding.save({ done: true });
}

export function OnboardingScreen(): ReactNode {
  const [step, setStep] = useState<'teams' | 'alerts'>('teams');
  return step === 'teams' ? (
    <TeamsStep onDone={() => setStep('alerts')} />
  ) : (
    <AlertsStep onBack={() => setStep('teams')} onDone={finish} />
  );
}
