import omitBy from 'lodash/omitBy';
import union from 'lodash/union';
import { z } from 'zod';
import { cursorSchema } from '@league/spoilers/cursor';
import { savedStore, useSaveStatus } from '../savedStore';

/** Several weeks of games. A game stops being covered after one. */
const MAX_REVEALED_GAMES = 300;

const watchAlongSchema = cursorSchema.extend({
  /** Only while playing: the device's time at which the cursor was at `time`. */
  playingAt: z.number().optional(),
});

const spoilerChoicesSchema = z.object({
  hideScores: z.boolean().default(false),
  onlyMyTeams: z.boolean().default(false),
  /** Oldest first. */
  revealedGameIds: z.array(z.int()).default([]),
  /** By game id. */
  watchAlongs: z.record(z.string(), watchAlongSchema).default({}),
});

export type WatchAlong = z.infer<typeof watchAlongSchema>;
export type SpoilerChoices = z.infer<typeof spoilerChoicesSchema>;

export const useSpoilerChoices = savedStore<SpoilerChoices>({
  name: 'spoilers',
  version: 1,
  schema: spoilerChoicesSchema,
  initial: spoilerChoicesSchema.parse({}),
});

// Fail closed: the fan can undo a hidden score, but not a shown one.
useSaveStatus.subscribe(({ spoilers }, previous) => {
  if (spoilers === 'unreadable' && previous.spoilers !== spoilers) {
    useSpoilerChoices.setState({ hideScores: true });
  }
});

export function saveSpoilerChoices(change: Partial<SpoilerChoices>): void {
  void useSpoilerChoices.save(change);
}

/** Also ends any watch-along of these games. */
export function revealGames(gameIds: readonly number[]): void {
  const { revealedGameIds, watchAlongs } = useSpoilerChoices.getState();
  saveSpoilerChoices({
    revealedGameIds: union(revealedGameIds, gameIds).slice(-MAX_REVEALED_GAMES),
    watchAlongs: omitBy(watchAlongs, (_cursor, id) => gameIds.includes(Number(id))),
  });
}
