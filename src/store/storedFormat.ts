import stableStringify from 'fast-json-stable-stringify';
import attempt from 'lodash/attempt';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';

export interface Migration {
  /** The schema of the version that this step starts from. */
  schema: z.ZodType;
  migrate(state: unknown): unknown;
}

export interface FormatVersions {
  version: number;
  /** `migrations[n]` converts version n to version n + 1. */
  migrations?: Record<number, Migration>;
}

export interface StoredFormat<T> extends FormatVersions {
  schema: z.ZodType<T>;
}

export type StoredCopy = readonly [key: string, text: string | null];

/** `incompatible` is intact data that this release cannot convert, so it must not be overwritten. */
export type ParseResult<T> =
  | { status: 'valid'; state: T; storedVersion: number }
  | { status: 'missing' | 'corrupt' | 'incompatible'; state?: undefined };

const STATUS_PRECEDENCE = ['incompatible', 'valid', 'corrupt', 'missing'];

const envelopeSchema = z.object({ version: z.int().positive(), state: z.unknown() });

export function defineMigration<T>(
  schema: z.ZodType<T>,
  migrate: (state: T) => unknown,
): Migration {
  return { schema, migrate: (state) => migrate(schema.parse(state)) };
}

export function serializeState<T>({ version }: StoredFormat<T>, state: T): string {
  return JSON.stringify({ version, state });
}

function migrateState<T>(format: StoredFormat<T>, storedVersion: number, storedState: unknown): T {
  let state = storedState;
  for (const version of range(storedVersion, format.version)) {
    const migration = format.migrations?.[version];
    if (!migration) throw new Error(`No migration from version ${version}.`);
    state = migration.migrate(state);
  }
  return format.schema.parse(state);
}

function parseCopy<T>(format: StoredFormat<T>, text: string | null): ParseResult<T> {
  if (text === null) return { status: 'missing' };
  const envelope = envelopeSchema.safeParse(attempt(JSON.parse, text));
  if (!envelope.success) return { status: 'corrupt' };

  const { version, state } = envelope.data;
  const schema = version === format.version ? format.schema : format.migrations?.[version]?.schema;
  if (!schema) return { status: 'incompatible' };
  if (!schema.safeParse(state).success) return { status: 'corrupt' };
  try {
    return { status: 'valid', state: migrateState(format, version, state), storedVersion: version };
  } catch {
    return { status: 'incompatible' };
  }
}

/** Returns the first valid copy, migrated to `format.version`, unless any copy is incompatible. */
export function parseCopies<T>(
  format: StoredFormat<T>,
  copies: readonly StoredCopy[],
): ParseResult<T> {
  const results = copies.map(([, text]) => parseCopy(format, text));
  return sortBy(results, ({ status }) => STATUS_PRECEDENCE.indexOf(status))[0]!;
}

/**
 * Returns the keys of the copies that do not hold `state` in the current version, in write order:
 * invalid copies first, so that an interrupted write never damages the only valid one.
 */
export function findOutdatedKeys<T>(
  format: StoredFormat<T>,
  copies: readonly StoredCopy[],
  state: T,
): string[] {
  const isCurrent = (result: ParseResult<T>): boolean =>
    result.status === 'valid' &&
    result.storedVersion === format.version &&
    stableStringify(result.state) === stableStringify(state);

  const outdatedCopies = copies
    .map(([key, text]) => ({ key, result: parseCopy(format, text) }))
    .filter(({ result }) => !isCurrent(result));
  return sortBy(outdatedCopies, ({ result }) => result.status === 'valid').map(({ key }) => key);
}
