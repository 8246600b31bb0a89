import { rm } from 'node:fs/promises';
import { teamById } from '@league/teams';
import { importPaths } from '@server/importer/importPaths';
import { watchPaths } from '@server/importer/watchPaths';
import { removeGame, removeInjuries, removeUpdate } from '@server/repair/remove';
import { aBoxScore, anInjuryReport, aSchedule } from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, BOS, DEN, GAME_ID, NYK } from '@test/fixtures/model';
import { setNow, setUpFolder, setUpLeague } from '@test/importer/harness';
import { SAMPLES } from '@test/importer/samples';
import { waitUntil } from '@test/support/waitUntil';

const league = setUpLeague();
const directory = setUpFolder();

const CELTICS = teamById(BOS)!;
const MORNING = '2027-01-12T15:00:00Z';

async function importSamples() {
  for (const [name, text] of Object.entries(SAMPLES)) {
    await league.importFile(text, { name, modifiedAt: MORNING });
  }
}

describe('with one file of each kind stored', () => {
  beforeEach(() => {
    setNow('2027-01-14T12:00:00Z');
    return importSamples();
  });

  const findUpdateId = async (type: string) =>
    (await league.updates()).find((update) => update.type === type)!.id;

  it('removeGame deletes the game, its box score and its plays', async () => {
    await removeGame(league.db(), GAME_ID);
    expect(await league.game()).toBeUndefined();
    expect(await league.served()).toMatchObject({ lines: [], boxScores: [], playLists: [] });
  });

  it('removeGame returns the files that named the game', async () => {
    const { fileNames } = await removeGame(league.db(), GAME_ID);
    expect(fileNames.sort()).toEqual(['boxScore', 'playByPlay', 'schedule', 'scoreboard']);
  });

  it('removeGame marks the standings as changed', async () => {
    const before = (await league.topics()).standings;
    await removeGame(league.db(), GAME_ID);
    expect(Date.parse((await league.topics()).standings)).toBeGreaterThan(Date.parse(before));
  });

  it.each([
    ['an invented player', { tipTime: '2027-01-14T00:30:00Z' }, { playerId: 999 }],
    ['a change of team', { tipTime: '2027-01-14T00:30:00Z', awayTeamId: DEN }, {}],
    ['a career high', { tipTime: '2027-01-02T00:30:00Z' }, { pts: 70 }],
  ])('removeGame undoes %s that its box score caused', async (_, fields, row) => {
    const expected = await league.served();
    await league.put(aBoxScore(aFinalGame({ id: 22600900, ...fields }), [row]));
    await removeGame(league.db(), 22600900);
    expect(await league.served()).toEqual(expected);
  });

  it('removeUpdate deletes only that update', async () => {
    const id = await findUpdateId('Trade');
    const expected = (await league.updates()).filter((update) => update.id !== id);
    await removeUpdate(league.db(), id);
    expect(await league.updates()).toEqual(expected);
  });

  it('removeInjuries deletes only that team’s injuries', async () => {
    await removeInjuries(league.db(), CELTICS);
    expect(await league.updates()).toMatchObject([
      { type: 'Trade', teamId: BOS },
      { type: 'Injury', teamId: NYK },
      { type: 'Lineup' },
    ]);
  });

  it('removeInjuries lets an earlier report count', async () => {
    await removeInjuries(league.db(), CELTICS);
    await league.put(anInjuryReport(['2026-02-01', 'BOS', 'Quill, Marlon', 'Out', 'Knee']));
    expect(await league.updates()).toContainEqual(expect.objectContaining({ body: 'Knee' }));
  });

  it.each([
    ['a game', () => removeGame(league.db(), GAME_ID)],
    ['a news item', async () => removeUpdate(league.db(), await findUpdateId('Trade'))],
    ['an injury', async () => removeUpdate(league.db(), await findUpdateId('Injury'))],
    ['a team’s injuries', () => removeInjuries(league.db(), CELTICS)],
  ])('the unchanged files restore %s', async (_, remove) => {
    const expected = await league.served();
    await remove();
    await importSamples();
    expect(await league.served()).toEqual(expected);
  });

  it.each([
    ['No game 0022600999 is stored.', () => removeGame(league.db(), 22600999)],
    ['No update abc is stored.', () => removeUpdate(league.db(), 'abc')],
    ['No injury report of DEN is stored.', () => removeInjuries(league.db(), teamById(DEN)!)],
  ])('fails with "%s" and changes nothing', async (message, remove) => {
    const expected = await league.everything();
    await expect(remove()).rejects.toThrow(message);
    expect(await league.everything()).toEqual(expected);
  });
});

describe('a removed game that a newer schedule had omitted', () => {
  const importDirectory = () => importPaths(league.db(), [directory.path()]);

  beforeEach(async () => {
    await directory.write('older.json', aSchedule(aGame()), 10);
    await directory.write('newer.json', aSchedule(aGame({ id: GAME_ID + 1 })), 5);
    await importDirectory();
    await removeGame(league.db(), GAME_ID);
  });

  it('stays removed while that schedule is among the files', async () => {
    await importDirectory();
    expect(await league.game()).toBeUndefined();
  });

  it('returns once that schedule is deleted', async () => {
    await rm(directory.path('newer.json'));
    await importDirectory();
    expect((await league.game())?.status).toBe('Scheduled');
  });
});

it('makes a running watcher import the remaining files of a removed game', async () => {
  await directory.write('right.json', aBoxScore(aFinalGame()), 10);
  await directory.write('wrong.json', aBoxScore(aFinalGame({ awayScore: 900 })), 5);
  const watch = await watchPaths(league.db(), [directory.path()]);
  try {
    await waitUntil(async () => expect((await league.game())?.awayScore).toBe(900));
    await rm(directory.path('wrong.json'));
    await removeGame(league.db(), GAME_ID);
    await waitUntil(async () => expect((await league.game())?.awayScore).toBe(102));
  } finally {
    await watch.close();
  }
});
