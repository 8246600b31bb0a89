import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import { z } from 'zod';
import { instantSchema, updateSchema, type Update } from '../model';
import { isNewer, type UpdatesReply } from '../replies';

export const updatesPatchSchema = z.object({
  /** The `updatedAt` of the list that the patch applies to. */
  base: instantSchema,
  updatedAt: instantSchema,
  changed: z.array(updateSchema),
  removedIds: z.array(z.string()),
});

export type UpdatesPatch = z.infer<typeof updatesPatchSchema>;

/** The order of `/updates`: newest first. */
export function sortUpdates(updates: readonly Update[]): Update[] {
  return orderBy(updates, ['publishedAt', 'teamId', 'id'], ['desc']);
}

export function createUpdatesPatch(before: UpdatesReply, after: UpdatesReply): UpdatesPatch {
  const beforeById = keyBy(before.updates, 'id');
  return {
    base: before.updatedAt,
    updatedAt: after.updatedAt,
    changed: after.updates.filter((update) => !isEqual(update, beforeById[update.id])),
    removedIds: difference(map(before.updates, 'id'), map(after.updates, 'id')),
  };
}

/** Returns `cached` if it already includes the patch, and undefined if the patch does not apply. */
export function applyUpdatesPatch(
  cached: UpdatesReply,
  patch: UpdatesPatch,
): UpdatesReply | undefined {
  if (!isNewer(patch, cached)) return cached;
  if (patch.base !== cached.updatedAt) return undefined;
  const kept = cached.updates.filter(({ id }) => !patch.removedIds.includes(id));
  const updates = sortUpdates(unionBy(patch.changed, kept, 'id'));
  return { ...cached, updatedAt: patch.updatedAt, updates };
}
