import { readdirSync, readFileSync } from 'node:fs';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { setUpStatus } from './harness';

const readRecorded = (...parts: string[]) => readFileSync(recordedPath(...parts), 'utf8');

describeRecorded('record-mismatch on recorded files', () => {
  const { league, getMessages } = setUpStatus();

  const OPENING_GAME = '0022500001,2025-10-21,HOU,OKC,124,125';
  const readResults = () => readRecorded('seasons', '2025-26-to-02-21', 'results.csv');

  test('every scoreboard of 2025-26 agrees with the results', async () => {
    const names = readdirSync(recordedPath('scoreboards')).filter((name) => /^2026-0/.test(name));
    expect(names.length).toBeGreaterThan(10);
    await league.put(readResults());
    for (const name of names.sort()) {
      await league.put(readRecorded('scoreboards', name));
      const messages = await getMessages('record-mismatch');
      expect({ name, messages }).toEqual({ name, messages: [] });
    }
  });

  test.each([
    ['missing', ''],
    ['reversed', '0022500001,2025-10-21,HOU,OKC,125,124'],
  ])('one %s result in October names its two teams in February', async (_, replacement) => {
    await league.put(
      readResults().replace(OPENING_GAME, replacement),
      readRecorded('scoreboards', '2026-02-10_meta0211-0908_final-finalot.json'),
      readRecorded('scoreboards', '2026-02-11_meta0211-0904_live-half.json'),
    );
    expect(await getMessages('record-mismatch')).toEqual([
      expect.stringContaining('Houston Rockets'),
      expect.stringContaining('Oklahoma City Thunder'),
    ]);
  });
});
