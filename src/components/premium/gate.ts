import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { hasPremium, noteTime } from '@/store/entitlement';
import type { PaywallReason } from './paywallReasons';

let waiting: (() => void) | undefined;

/** Call it from a press handler. It runs `action` now, or after the paywall has unlocked. */
export function withPremium(reason: PaywallReason, action?: () => void): void {
  noteTime();
  if (hasPremium()) return action?.();
  waiting = action;
  // An open keyboard would cover the paywall's buttons.
  Keyboard.dismiss();
  router.navigate({ pathname: '/paywall', params: { reason } });
}

/** For a control that is free in some cases: with no `reason`, `action` runs at once. */
export function withPremiumIf(reason: PaywallReason | undefined, action: () => void): void {
  if (reason) withPremium(reason, action);
  else action();
}

/** Hands over what the fan tapped on the way to the paywall, once. */
export function takeWaitingAction(): (() => void) | undefined {
  const action = waiting;
  waiting = undefined;
  return action;
}
