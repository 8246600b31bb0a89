import isEqual from 'lodash/isEqual';
import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import { z } from 'zod';

/** The top-level fields of an object that changed. Null stands for a null or deleted field. */
export const changedFieldsSchema = z.record(z.string(), z.unknown());

export type ChangedFields = z.infer<typeof changedFieldsSchema>;

export function diffFields(before: ChangedFields, after: ChangedFields): ChangedFields {
  const changedKeys = Object.keys({ ...before, ...after }).filter(
    (key) => !isEqual(before[key] ?? null, after[key] ?? null),
  );
  return Object.fromEntries(changedKeys.map((key) => [key, after[key] ?? null]));
}

/** The result omits null fields, and must be validated against the object's schema. */
export function applyFields(before: object, changedFields: ChangedFields = {}): object {
  return omitBy({ ...before, ...changedFields }, isNil);
}
