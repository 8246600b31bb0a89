import * as fc from 'fast-check';
import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import set from 'lodash/set';
import { parse, unparse } from 'papaparse';
import {
  depthEntrySchema,
  gameSchema,
  lineSchema,
  playerSchema,
  playSchema,
  updateSchema,
} from '@league/model';
import { BadFile } from '@server/feed/badFile';
import { FRAME_SAMPLES } from '@test/feed/frames';
import { setUpLeague } from './harness';
import { JSON_SAMPLES, SAMPLES } from './samples';

const league = setUpLeague();

const ODD_TEXTS = [
  '',
  ' ',
  '0',
  '-1',
  '1e9',
  '99999999999',
  'NaN',
  '\0',
  '\ud800',
  '"',
  '\n',
  ',',
  '💥',
  '__proto__',
  'constructor',
  '0000-00-00',
  '0001-01-01T00:00:00Z',
  '9999-12-31T23:59:59-12:00',
  '2026-02-05T24:00',
  'PT999M69S',
  'TBD',
  'PPD',
  'BOS',
  'x'.repeat(6000),
];
const ODD_VALUES = [
  ...ODD_TEXTS,
  undefined,
  null,
  true,
  [],
  {},
  [null],
  0,
  1,
  3,
  20,
  -1,
  0.5,
  40_000,
  2 ** 31,
  1e300,
];

function pathsIn(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((rest) => [key, ...rest]),
  ]);
}

/** Puts an odd value in one field of a JSON file, or in one cell of a CSV file. */
function withOddValue(text: string, isJson: boolean) {
  const open = () => (isJson ? JSON.parse(text) : parse(text.trim()).data);
  const paths = pathsIn(open()).filter((path) => isJson || path.length === 2);
  return fc
    .tuple(fc.constantFrom(...paths), fc.constantFrom(...(isJson ? ODD_VALUES : ODD_TEXTS)))
    .map(([path, value]) => (isJson ? JSON.stringify : unparse)(set(open(), path, value)));
}

function withDamagedBytes(text: string) {
  const bytes = Buffer.from(text);
  return fc
    .tuple(
      fc.nat(bytes.length),
      fc.constantFrom(0, 1, 2, 9, bytes.length),
      fc.uint8Array({ maxLength: 2, max: 130 }),
    )
    .map(([at, lost, added]) =>
      Buffer.concat([bytes.subarray(0, at), added, bytes.subarray(at + lost)]),
    );
}

function expectValidModel({ games, lines, playLists, players, depthEntries, updates }) {
  const check = (schema, rows) =>
    expect(schema.array().safeParse(rows.map((row) => omitBy(row, isNil))).error).toBeUndefined();
  check(gameSchema.partial({ tipTime: true, endedAt: true }), games);
  check(lineSchema, lines);
  check(
    playSchema,
    playLists.flatMap(({ plays }) => plays),
  );
  check(playerSchema, players);
  check(depthEntrySchema, depthEntries);
  check(updateSchema, updates);
}

it.each(Object.entries({ ...SAMPLES, ...FRAME_SAMPLES }))(
  'refuses damaged %s in one line and writes nothing, or imports valid data',
  async (kind, text) => {
    const damaged = fc.oneof(withOddValue(text, kind in JSON_SAMPLES), withDamagedBytes(text));
    const outcomes = new Set();
    const start = async () => {
      await league.clear();
      await league.put(SAMPLES.schedule, SAMPLES.rosters);
      return league.everything();
    };
    let before = await start();

    await fc.assert(
      fc.asyncProperty(damaged, async (content) => {
        const refusal = await league.put(content).catch((error) => error);
        const after = await league.everything();
        outcomes.add(refusal ? 'refused' : 'imported');
        if (refusal) {
          if (!(refusal instanceof BadFile)) throw refusal;
          expect(refusal.message).toMatch(/^.{8,300}$/);
          expect(after).toEqual(before);
        } else {
          expectValidModel(after);
          before = await start();
        }
      }),
      { seed: 3, numRuns: 80, endOnFailure: true },
    );
    expect(outcomes.size).toBe(2);
  },
);
