import { sql } from 'kysely';
import sortBy from 'lodash/sortBy';
import { importPaths } from '@server/importer/importPaths';
import { aBoxScore, aRosterFile } from '@test/fixtures/leagueFiles';
import { aLiveGame } from '@test/fixtures/model';
import { startCommand, type Command, type Environment } from '@test/support/commands';
import { holdTableLock, waitForBlockedConnection } from '@test/support/databaseFaults';
import { startDatabaseProxy } from '@test/support/databaseProxy';
import { waitUntil } from '@test/support/waitUntil';
import { setUpFolder, setUpLeague } from './harness';
import { JSON_SAMPLES, SAMPLES } from './samples';

const started: Command[] = [];
afterEach(() => Promise.all(started.splice(0).map((command) => command.stop('SIGKILL'))));

const league = setUpLeague();
const folder = setUpFolder();

function start(args: string[], environment: Environment = {}) {
  const settings = { DATABASE_URL: league.url(), INIT_CWD: folder.path(), ...environment };
  started.push(startCommand('server/import.ts', args, settings));
  return started.at(-1)!;
}

async function run(args: string[], environment?: Environment) {
  const command = start(args, environment);
  return { status: await command.exited, output: command.output() };
}

const parseLog = (output: string) =>
  output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

describe('the import command', () => {
  it('reads paths from where it was typed, names bad files, counts, and exits with 1', async () => {
    await folder.write('night/bad.csv', SAMPLES.results.replace('DEN', ''), 2);
    await folder.write('night/box.json', SAMPLES.boxScore, 1);
    const { status, output } = await run(['night', 'gone.json']);
    expect(output).toMatch(/"night.+bad\.csv: row 3: away is empty"/);
    expect(output).toContain('gone.json: there is no such file or folder');
    expect(output).toContain('1 imported, 0 unchanged, 2 refused.');
    expect(status).toBe(1);
    expect(await league.rows('games')).toHaveLength(1);
  });

  it('logs JSON lines with a level and a timestamp', async () => {
    await folder.write('box.json', SAMPLES.boxScore);
    expect(parseLog((await run(['.'])).output)).toEqual([
      {
        level: 'info',
        time: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/),
        msg: '1 imported, 0 unchanged, 0 refused.',
      },
    ]);
  });

  it('names a file that it ignores as outdated', async () => {
    await league.put(SAMPLES.boxScore);
    await folder.write('live.json', aBoxScore(aLiveGame()));
    const { status, output } = await run(['.']);
    expect(parseLog(output).map(({ msg }) => msg)).toEqual([
      'live.json: ignored as outdated, since later data is already stored',
      '0 imported, 0 unchanged, 0 refused. 1 ignored as outdated.',
    ]);
    expect(status).toBe(0);
  });

  it('counts the rows that it skips', async () => {
    await folder.write('results.csv', `${SAMPLES.results}0022501200,2026-04-12,BOS,MIA,,\n`);
    expect((await run(['.'])).output).toContain('results.csv: skipped 1 row (unplayed game: 1)');
  });

  it('restores a roster that a newer file replaced, with --force', async () => {
    await folder.write('rosters.csv', SAMPLES.rosters, 10);
    await folder.write('test.csv', aRosterFile(['BOS', 999, 'Test', 'Player', '1', 'G']), 5);
    await importPaths(league.db(), [folder.path()]);

    await run(['--force', 'rosters.csv']);
    const players = sortBy(await league.rows('players'), 'id');
    expect(players).toMatchObject([101, 102, 201].map((id) => ({ id, onRoster: true })));
  });

  it('commits the current file before it exits on SIGTERM under --watch', async () => {
    await folder.write('box.json', SAMPLES.boxScore);

    const importer = await holdTableLock(league.db(), 'rosterEntries', async () => {
      const command = start(['--watch', '.']);
      await waitForBlockedConnection(league.db());
      process.kill(command.pid, 'SIGTERM');
      return command;
    });

    expect(await importer.exited).toBe(0);
    expect((await league.game())?.status).toBe('Final');
  });

  it.each([
    ['no path', [], {}, /^Usage: .*\n$/],
    ['an unknown option', ['--wacth', '.'], {}, /^There is no option "wacth"\. Usage: .*\n$/],
    ['no folder to watch', ['--watch', 'gone'], {}, /^gone: there is no such file or folder\n$/],
    [
      '--force with --watch',
      ['--watch', '--force', '.'],
      {},
      /^Use --force in a run without .*\n$/,
    ],
    ['no database address', ['.'], { DATABASE_URL: '' }, /^.* set DATABASE_URL to \S+\n$/],
  ])('answers %s with one line', async (_, args, environment, line) => {
    expect(await run(args, environment)).toEqual({
      status: 1,
      output: expect.stringMatching(line),
    });
  });
});

describe('a night with a fault ends with the same data as an undisturbed one:', () => {
  let undisturbed: unknown;

  beforeEach(async () => {
    await league.put(...Object.values(JSON_SAMPLES));
    undisturbed = await league.served();
    await league.clear();
  });

  async function writeNight() {
    for (const [index, [kind, text]] of Object.entries(JSON_SAMPLES).entries()) {
      await folder.write(`${kind}.json`, text, 10 - index);
    }
  }

  /** Holds the importer inside the box score's transaction, its lines written, for the fault. */
  function midFile(fault: (importer: Command, connection: number) => Promise<unknown>) {
    return holdTableLock(league.db(), 'rosterEntries', async () => {
      await writeNight();
      const importer = start(['.']);
      await fault(importer, await waitForBlockedConnection(league.db()));
      return importer;
    });
  }

  it('the importer killed mid-file, and run again', async () => {
    await midFile((importer) => importer.stop('SIGKILL'));
    expect(await league.lines()).toEqual([]);
    expect((await league.game())?.status).toBe('Live');
    expect((await run(['.'])).output).toContain('2 imported, 2 unchanged, 0 refused.');
    expect(await league.served()).toEqual(undisturbed);
  });

  it('its connection dropped mid-file', async () => {
    const importer = await midFile((_, connection) =>
      sql`select pg_terminate_backend(${connection})`.execute(league.db()),
    );
    expect(await importer.exited).toBe(0);
    expect(await league.served()).toEqual(undisturbed);
  });

  it('the database away while files arrive under --watch, which SIGTERM then ends cleanly', async () => {
    const proxy = await startDatabaseProxy(league.url());
    try {
      const importer = start(['--watch', '.'], { DATABASE_URL: proxy.url });
      await importer.printed(/Watching/);
      proxy.goAway();
      await writeNight();
      await importer.printed(/still trying/);
      proxy.comeBack();
      await waitUntil(async () => expect(await league.served()).toEqual(undisturbed));
      expect(await importer.stop()).toBe(0);
    } finally {
      await proxy.close();
    }
  });
});
