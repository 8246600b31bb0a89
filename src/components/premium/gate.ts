import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { hasPremium, noteTime } from '@/store/entitlement';

let waiting: (() => void) | undefined;

/** The one gate. Call it from a tap: it runs the action now, or after the paywall has unlocked. */
export function withPremium(action?: () => void): void {
  noteTime();
  if (hasPremium()) return action?.();
  waiting = action;
  // An open keyboard would cover the paywall's buttons.
  Keyboard.dismiss();
  router.navigate('/paywall');
}

/** For a control that is free in some cases. */
export function withPremiumIf(needed: boolean, action: () => void): void {
  if (needed) withPremium(action);
  else action();
}

/** Hands over what the fan tapped on the way to the paywall, once. */
export function takeWaitingAction(): (() => void) | undefined {
  const action = waiting;
  waiting = undefined;
  return action;
}
