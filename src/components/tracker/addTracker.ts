import { router } from 'expo-router';
import { z } from 'zod';
import { withPremiumIf } from '@/components/premium/gate';
import type { TrackedPlayer } from '@/store/trackerDraft';
import { hasFreeSlot } from '@/store/trackers';

const MAX_NAME_LENGTH = 100;

const idParamSchema = z.string().regex(/^\d+$/).transform(Number).pipe(z.int());

const playerParamsSchema = z.object({
  playerId: idParamSchema,
  playerName: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  teamId: idParamSchema,
});

/**
 * Opens the form for a new tracker, through the paywall if the free tier is full. With `player`,
 * the form skips the picker, and saving returns to the current screen.
 */
export function addTracker(player?: TrackedPlayer): void {
  withPremiumIf(hasFreeSlot() ? undefined : 'trackerCount', () =>
    router.navigate({ pathname: '/track', params: player }),
  );
}

/** Reads the `player` of `addTracker`. Returns undefined if a parameter is missing or malformed. */
export function parsePlayerParams(params: unknown): TrackedPlayer | undefined {
  return playerParamsSchema.safeParse(params).data;
}
