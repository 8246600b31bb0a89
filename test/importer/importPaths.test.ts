import { rm, symlink, truncate } from 'node:fs/promises';
import path from 'node:path';
import { importPaths } from '@server/importer/importPaths';
import { aScoreboard } from '@test/fixtures/leagueFiles';
import { aFinalGame } from '@test/fixtures/model';
import { setUpFolder, setUpLeague } from './harness';
import { SAMPLES } from './samples';

const league = setUpLeague();
const folder = setUpFolder();
const scored = (homeScore: number) => aScoreboard(aFinalGame({ homeScore }));

async function importFolder() {
  const causes: Record<string, string> = {};
  const onRefused = (file: string, cause: string) => (causes[path.basename(file)] = cause);
  return { ...(await importPaths(league.db(), [folder.path()], { onRefused })), causes };
}

it('takes a folder and its subfolders oldest file first, whatever the names', async () => {
  await folder.write('a/correction.txt', scored(91), 1);
  await folder.write('b.csv', scored(90), 2);
  expect(await importFolder()).toMatchObject({ imported: 2 });
  expect((await league.game())?.homeScore).toBe(91);
});

it('skips a file that has not changed, so that it cannot undo a correction', async () => {
  await folder.write('first.json', scored(90), 2);
  await folder.write('second.json', scored(91), 1);
  await importFolder();
  await folder.write('first.json', scored(90));
  expect(await importFolder()).toMatchObject({ imported: 0, unchanged: 2 });
  expect((await league.game())?.homeScore).toBe(91);
});

it('passes over hidden files, unfinished downloads and a link back to the folder', async () => {
  for (const name of ['.DS_Store', '.git/config', '~$rosters.csv', 'box.json.part']) {
    await folder.write(name, 'not league data');
  }
  await symlink(folder.path(), folder.path('again'));
  expect(await importFolder()).toEqual({
    imported: 0,
    unchanged: 0,
    outdated: 0,
    refused: 0,
    causes: {},
  });
});

it('refuses a file over 32 MB, and goes on', async () => {
  await truncate(await folder.write('huge.json', ''), 32 * 2 ** 20 + 1);
  await folder.write('scores.json', scored(90));
  expect(await importFolder()).toMatchObject({
    imported: 1,
    causes: { 'huge.json': 'is larger than 32 MB' },
  });
});

it('takes a depth chart after the roster that it needs, and refuses it without one', async () => {
  await folder.write('depth.csv', SAMPLES.depthCharts, 2);
  expect(await importFolder()).toMatchObject({ imported: 0, refused: 1 });
  await folder.write('rosters.csv', SAMPLES.rosters, 1);
  expect(await importFolder()).toMatchObject({ imported: 2, refused: 0 });
});

describe('a refused file', () => {
  beforeEach(async () => {
    await folder.write('scores.json', scored(90));
    await importFolder();
    await folder.write('scores.json', '{');
    await importFolder();
  });

  it('is recorded for the status checks', async () => {
    expect(await league.rows('refusedFiles')).toMatchObject([{ name: folder.path('scores.json') }]);
  });

  it('is cleared once it is deleted', async () => {
    await rm(folder.path('scores.json'));
    await importFolder();
    expect(await league.rows('refusedFiles')).toEqual([]);
  });

  it('is cleared when its previous content returns', async () => {
    await folder.write('scores.json', scored(90));
    await importFolder();
    expect(await league.rows('refusedFiles')).toEqual([]);
  });
});
