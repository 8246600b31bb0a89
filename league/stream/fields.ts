import isEqual from 'lodash/isEqual';
import isNil from 'lodash/isNil';
import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';
import { z } from 'zod';

/**
 * The fields of an object that changed, as in a JSON Merge Patch: a nested object has only its
 * changed fields, and null deletes one. An array that keeps its length is patched like an object,
 * by index.
 */
export const changedFieldsSchema = z.record(z.string(), z.unknown());

export type ChangedFields = z.infer<typeof changedFieldsSchema>;

export function isRecord(value: unknown): value is Record<string, unknown> {
  return isPlainObject(value);
}

function diffValue(before: unknown, after: unknown): unknown {
  if (isRecord(before) && isRecord(after)) return diffFields(before, after);
  if (Array.isArray(before) && Array.isArray(after) && before.length === after.length) {
    return diffFields(Object.fromEntries(before.entries()), Object.fromEntries(after.entries()));
  }
  return after ?? null;
}

export function diffFields(before: ChangedFields, after: ChangedFields): ChangedFields {
  const changedKeys = Object.keys({ ...before, ...after }).filter(
    (key) => !isEqual(before[key] ?? null, after[key] ?? null),
  );
  return Object.fromEntries(changedKeys.map((key) => [key, diffValue(before[key], after[key])]));
}

function applyValue(before: unknown, change: unknown): unknown {
  if (change === undefined) return before;
  if (!isRecord(change)) return change;
  if (Array.isArray(before)) return before.map((item, index) => applyValue(item, change[index]));
  return isRecord(before) ? applyFields(before, change) : change;
}

/** The result omits null fields, and must be validated against the object's schema. */
export function applyFields(
  before: Record<string, unknown>,
  changedFields: ChangedFields = {},
): Record<string, unknown> {
  const changedValues = mapValues(changedFields, (change, key) => applyValue(before[key], change));
  return omitBy({ ...before, ...changedValues }, isNil);
}
