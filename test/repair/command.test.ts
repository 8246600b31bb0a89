import { aSchedule } from '@test/fixtures/leagueFiles';
import { aGame } from '@test/fixtures/model';
import { setUpLeague } from '@test/importer/harness';
import { SAMPLES } from '@test/importer/samples';
import { startCommand } from '@test/support/commands';

const league = setUpLeague();

async function runAdmin(...args: string[]) {
  const command = startCommand('server/admin.ts', args, { DATABASE_URL: league.url() });
  return { status: await command.exited, output: command.output() };
}

it('status prints the problems and exits with 1', async () => {
  expect(await runAdmin('status')).toEqual({ status: 1, output: expect.stringMatching(/^empty/i) });
});

it('status exits with 0 if there are no problems', async () => {
  await league.put(SAMPLES.rosters, aSchedule(aGame({ date: '2099-01-01', tipTime: null })));
  expect(await runAdmin('status')).toEqual({ status: 0, output: 'No problems.\n' });
});

it('remove game prints what it deleted and its files', async () => {
  await league.importFile(SAMPLES.boxScore, { name: '/league/box.json' });
  const { status, output } = await runAdmin('remove', 'game', '0022600501');
  expect(output).toContain(
    'Deleted game 0022600501 (BOS 102 at NYK 99, 2027-01-12, Final; lines: 2, plays: 0).',
  );
  expect(output).toContain('\n  /league/box.json (no longer there)\n');
  expect(status).toBe(0);
});

it('remove injuries takes a team name of several words', async () => {
  await league.put(SAMPLES.injuryReport);
  const { output } = await runAdmin('remove', 'injuries', 'Boston', 'Celtics');
  expect(output).toMatch(/^Deleted update \w+ \(Eli Marsh Jr\. is out\)\.$/m);
  expect(await league.updates()).toHaveLength(1);
});

it('remove update deletes the update', async () => {
  await league.put(SAMPLES.news);
  const [removed, kept] = await league.updates();
  await runAdmin('remove', 'update', removed.id);
  expect(await league.updates()).toEqual([kept]);
});

it('resync prints the new generation', async () => {
  const { output } = await runAdmin('resync');
  const [{ generation }] = await league.rows('importClock');
  expect(output).toContain(`Started generation ${generation}.`);
});

it.each([
  [['remove', 'game'], /^Usage: /],
  [['remove', 'game', 'tonight'], /^"tonight" is not a game id/],
  [['remove', 'injuries', 'Seattle'], /^"Seattle" is not the code or name/],
])('refuses the arguments %j', async (args, message) => {
  expect(await runAdmin(...args)).toEqual({ status: 1, output: expect.stringMatching(message) });
});
