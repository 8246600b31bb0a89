import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function lightTap(): void {
  // Some devices have no motor, and the toggle has worked all the same.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
