import { appendFile, rename, rm } from 'node:fs/promises';
import range from 'lodash/range';
import { watchPaths, type Watch } from '@server/importer/watchPaths';
import { aScoreboard } from '@test/fixtures/leagueFiles';
import { aLiveGame } from '@test/fixtures/model';
import { waitUntil } from '@test/support/waitUntil';
import { setUpFolder, setUpLeague } from './harness';
import { SAMPLES } from './samples';

let watch: Watch;
afterEach(() => watch.close());

const league = setUpLeague();
const folder = setUpFolder();

const scored = (homeScore: number) => aScoreboard(aLiveGame({ homeScore }));
const scoreBecomes = (score: number) =>
  waitUntil(async () => expect((await league.game())?.homeScore).toBe(score));

async function startWatch(path = folder.path()) {
  const listener = { onRefused: jest.fn(), onResult: jest.fn() };
  watch = await watchPaths(league.db(), [path], listener);
  return listener;
}

it('imports what is there, what changes, and what appears in a new subfolder', async () => {
  await folder.write('today.json', scored(1), 5);
  await startWatch();
  await scoreBecomes(1);
  await folder.write('today.json', scored(2));
  await scoreBecomes(2);
  await folder.write('late/night.json', scored(3));
  await scoreBecomes(3);
});

it('ends on the last of a burst of writes', async () => {
  await startWatch();
  for (const score of range(10, 61)) await folder.write('today.json', scored(score));
  await scoreBecomes(60);
});

it('follows a single file that is replaced, and not its neighbours', async () => {
  const file = await folder.write('today.json', scored(1));
  const { onResult } = await startWatch(file);
  await folder.write('neighbour.json', SAMPLES.schedule);
  for (const score of [2, 3]) {
    await rename(await folder.write('next.json', scored(score)), file);
    await scoreBecomes(score);
  }
  expect(new Set(onResult.mock.calls.map(([name]) => name))).toEqual(new Set([file]));
});

it('names a bad file once, goes on, and imports it when it is whole', async () => {
  const { onRefused } = await startWatch();
  const file = await folder.write('half.json', scored(2).slice(0, 100));
  await waitUntil(() => expect(onRefused).toHaveBeenCalled());
  await folder.write('other.json', scored(1));
  await scoreBecomes(1);
  await appendFile(file, scored(2).slice(100));
  await scoreBecomes(2);
  expect(onRefused.mock.calls).toEqual([[file, expect.stringContaining('cut off')]]);
});

it('does not import a CSV file while it is being written', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'] });
  try {
    await startWatch();
    const file = await folder.write('results.csv', SAMPLES.results.slice(0, -2));
    await folder.write('later.json', scored(1));
    await scoreBecomes(1);
    expect(await league.game(22500062)).toBeUndefined();

    await appendFile(file, SAMPLES.results.slice(-2));
    await waitUntil(async () => {
      jest.advanceTimersByTime(100);
      expect((await league.game(22500062))?.homeScore).toBe(98);
    });
  } finally {
    await watch.close();
    jest.useRealTimers();
  }
});

it('outlives its folder being made anew, and keeps a depth chart until its roster comes', async () => {
  await folder.write('charts/depth.csv', SAMPLES.depthCharts, 5);
  await folder.write('rosters/none.json', scored(1), 5);
  const onRefused = jest.fn();
  watch = await watchPaths(
    league.db(),
    ['charts', 'rosters'].map((name) => folder.path(name)),
    { onRefused },
  );
  await waitUntil(() => expect(onRefused).toHaveBeenCalled());

  await rm(folder.path('rosters'), { recursive: true });
  await folder.write('rosters/all.csv', SAMPLES.rosters, 1);
  await waitUntil(async () => expect(await league.rows('depthEntries')).toHaveLength(3));
});
