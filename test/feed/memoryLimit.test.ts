import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import times from 'lodash/times';
import { aResultsFile } from '@test/fixtures/leagueFiles';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { startCommand } from '@test/support/commands';

const FILE_SIZE = 31.5 * 2 ** 20;
const CSV_HEADER = aResultsFile();

const repeatToSize = (unit: string, size = FILE_SIZE) => unit.repeat(size / unit.length);
const buildJsonList = (item: string, length: number) => `[${Array(length).fill(item)}]`;

async function readWithSmallHeap(file: string) {
  const command = startCommand('test/feed/printFeedKind.ts', [file], {
    NODE_OPTIONS: '--max-old-space-size=512',
  });
  await command.exited;
  return command.output();
}

describe('a huge file under a 512 MB heap', () => {
  let directory: string;
  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'rimlight-'));
  });
  afterAll(() => rm(directory, { recursive: true }));

  async function readContent(content: string) {
    const file = path.join(directory, 'input');
    await writeFile(file, content);
    return readWithSmallHeap(file);
  }

  it.each([
    [
      'nested arrays',
      () => `{"game":${repeatToSize('[', FILE_SIZE / 2)}${repeatToSize(']', FILE_SIZE / 2)}}`,
    ],
    ['nested objects', () => repeatToSize('{"game":')],
    ['empty objects', () => `{"game":[${repeatToSize('{},')}{}]}`],
    ['numbers', () => `{"game":[${repeatToSize('0.5,')}0]}`],
    ['keys', () => `{${times(2_500_000, (index) => `"k${index}":0`)}}`],
  ])('is refused if it is JSON made of %s', async (_, build) => {
    expect(await readContent(build())).toContain('refused: has more than 1000000 JSON values');
  });

  it('is refused at the first of half a million invalid games', async () => {
    const day = `{"gameDate":"2027-01-12","games":${buildJsonList('{}', 490)}}`;
    const schedule = `{"leagueSchedule":{"gameDates":${buildJsonList(day, 1000)}}}`;
    expect(await readContent(schedule)).toContain('refused: leagueSchedule.gameDates[0].games[0]');
  });

  it.each(['[', ',', '"'])('is refused if it has nothing but %s', async (character) => {
    expect(await readContent(repeatToSize(character))).toContain(
      'refused: is neither league JSON nor CSV',
    );
  });

  it.each([
    [',', 'has more than 10000000 cells'],
    ['"', 'has more than 5000000 quotation marks'],
    ['\r', 'has more than 1000000 line breaks'],
    ['abc,', 'row 2: is longer than 100000 characters'],
    ['"abcdefg', 'row 2: is longer than 100000 characters, or a quotation mark is not closed'],
    ['0022500061,2025-10-22,NYK,BOS,109,132\n', 'has more than 100000 rows'],
  ])('is refused if it repeats %j under a CSV header', async (unit, message) => {
    expect(await readContent(CSV_HEADER + repeatToSize(unit))).toContain(`refused: ${message}`);
  });

  it('is read if it has 100,000 valid rows of 90 columns', async () => {
    const extraCells = ',12'.repeat(84);
    const rows = times(100_000, (index) => `${22500000 + index},2025-10-22,NYK,BOS,109,132`);
    const lines = [CSV_HEADER.trim(), ...rows].map((line) => `${line}${extraCells}\r\n`);
    expect(await readContent(lines.join(''))).toContain('read: results');
  });
});

describeRecorded('a full season’s schedule', () => {
  it.each(['2020-21_complete.json', '2025-26_march.json'])(
    'is read under a 512 MB heap: %s',
    async (name) => {
      expect(await readWithSmallHeap(recordedPath('full-schedules', name))).toContain(
        'read: schedule',
      );
    },
  );
});
