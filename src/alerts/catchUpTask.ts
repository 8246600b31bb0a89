import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { readDeviceClock } from '@/services/deviceClock';
import type { Services } from '@/services/services';
import { catchUp } from './catchUp';

const TASK = 'catch-up';
/** The least that either system allows. Left unset, it would be half a day or more. */
const MINUTES_APART = 15;

export function defineCatchUpTask(services: Services): void {
  defineTask(TASK, async () =>
    (await catchUp(services, readDeviceClock()))
      ? BackgroundTaskResult.Success
      : BackgroundTaskResult.Failed,
  );
}

/** Asks the system for wake-ups, where it gives any: Expo Go and the iOS simulator do not. */
export async function requestWakeUps(): Promise<void> {
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await registerTaskAsync(TASK, { minimumInterval: MINUTES_APART });
}
