import range from 'lodash/range';
import { Client } from 'pg';
import { addDays } from '@league/calendar';
import { CHANGES_CHANNEL, changeSchema, type Change } from '@server/db/changes';
import {
  aBoxScore,
  anInjuryReport,
  aPlayByPlay,
  aResultsFile,
  aRosterFile,
  aSchedule,
  aScoreboard,
  TWO_PLAYERS,
} from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame, BOS, GAME_ID, NOW, NYK } from '@test/fixtures/model';
import { setNow, setUpLeague } from './harness';
import { PLAYS, REPLAYED, SAMPLES } from './samples';

const league = setUpLeague();
const TEAMS = [`team:${BOS}`, `team:${NYK}`];

async function noticesOf(work: () => Promise<unknown>) {
  const notices: Change[] = [];
  const client = new Client(league.url());
  client.on('notification', ({ payload }) =>
    notices.push(changeSchema.parse(JSON.parse(payload!))),
  );
  await client.connect();
  try {
    await client.query(`listen ${CHANGES_CHANNEL}`);
    await work();
    // Pending notifications come ahead of any later reply.
    await client.query('select 1');
    return notices;
  } finally {
    await client.end();
  }
}

/** The topics that importing the file announces, which must be those whose time grew. */
async function topicsOf(file: string) {
  const before = await league.topics();
  const notices = await noticesOf(() => league.put(file));
  const after = await league.topics();
  const grown = Object.keys(after).filter((topic) => after[topic] > (before[topic] ?? ''));
  expect(notices.flatMap(({ topics }) => topics).sort()).toEqual(grown.sort());
  return grown;
}

describe('a game’s revision and time', () => {
  it('grow with each change to it, its lines or its plays, even as the clock is set back', async () => {
    const files = [
      aScoreboard(aLiveGame()),
      aBoxScore(aLiveGame()),
      aBoxScore(aLiveGame(), [{ pts: 1 }]),
      aPlayByPlay(PLAYS),
      aPlayByPlay(PLAYS.slice(1)),
    ];
    let last = { revision: 0, updatedAt: '1970-01-01T00:00:00Z' };
    for (const [index, file] of files.entries()) {
      setNow(`2027-01-13T0${9 - index}:00:00Z`);
      await league.put(file);
      const game = (await league.game())!;
      expect(game.revision).toBeGreaterThan(last.revision);
      expect(Date.parse(game.updatedAt)).toBeGreaterThan(Date.parse(last.updatedAt));
      last = game;
    }
  });

  it('differ for every import when many run at once, and no update is lost', async () => {
    setNow(NOW);
    const files = range(20).map((n) =>
      aScoreboard(aGame({ id: GAME_ID + 1 + n }), aLiveGame({ clock: `4:${30 - n}` })),
    );
    await Promise.all(files.reverse().map((file) => league.put(file)));
    const revisions = (await league.rows('games')).map(({ revision }) => revision);
    expect(new Set(revisions).size).toBe(20);
    expect((await league.game())?.clock).toBe('4:11');
  });

  it('tell when its players changed, as opposed to their stats', async () => {
    await league.put(aBoxScore(aLiveGame()));
    const { revision } = (await league.game())!;
    await league.put(aBoxScore(aLiveGame(), [{ pts: 30 }, TWO_PLAYERS[1]]));
    expect((await league.game())?.playersRevision).toBe(revision);
    await league.put(aBoxScore(aLiveGame(), [{ pts: 30 }]));
    expect((await league.game())?.playersRevision).toBeGreaterThan(revision);
  });
});

it('changes and announces nothing when files say what is already stored', async () => {
  const seen = async () => [await league.served(), await league.game(), await league.topics()];
  const importSamples = async () => {
    for (const text of Object.values(SAMPLES)) await league.importFile(text, { modifiedAt: NOW });
  };
  setNow(NOW);
  await importSamples();
  const before = await seen();
  expect(await noticesOf(importSamples)).toEqual([]);
  expect(await seen()).toEqual(before);
});

it('changes both dates when a game moves', async () => {
  await league.put(aSchedule(aGame()));
  expect(await topicsOf(aSchedule(aGame(REPLAYED)))).toEqual([
    'date:2027-01-12',
    'date:2027-02-02',
    ...TEAMS,
  ]);
});

it('changes the standings only with a regular-season result', async () => {
  expect(await topicsOf(aScoreboard(aLiveGame()))).not.toContain('standings');
  expect(await topicsOf(aScoreboard(aFinalGame({ id: 42600101 })))).not.toContain('standings');
  expect(await topicsOf(aScoreboard(aFinalGame()))).toContain('standings');
  expect(await topicsOf(aBoxScore(aFinalGame()))).not.toContain('standings');
  expect(await topicsOf(aBoxScore(aFinalGame({ homeScore: 103 })))).toContain('standings');
});

it('counts a cleared injury and a player leaving a roster as changes', async () => {
  await league.put(SAMPLES.rosters, SAMPLES.injuryReport);
  const fit = anInjuryReport(['02/09/2026', 'BOS', 'Marsh Jr., Eli', 'Available', '']);
  expect(await topicsOf(fit)).toEqual(['updates']);
  const smaller = aRosterFile(['BOS', 101, 'Marlon', 'Quill', '7', 'G']);
  expect(await topicsOf(smaller)).toEqual(['players', `team:${BOS}`, 'teams']);
});

it('announces every game of a season, which no single notification could hold', async () => {
  const ids = range(22600001, 22601231);
  const rows = ids.map((id) => [id, addDays('2024-01-01', id % 500), 'BOS', 'NYK', 100, 90]);
  const notices = await noticesOf(() => league.put(aResultsFile(...rows)));
  expect(notices.flatMap(({ gameIds }) => gameIds)).toEqual(ids);
  expect(notices.flatMap(({ topics }) => topics)).toHaveLength(500 + TEAMS.length + 2);
});
