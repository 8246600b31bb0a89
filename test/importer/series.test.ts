import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { aResultsFile, aSchedule, aScoreboard } from '@test/fixtures/leagueFiles';
import { aFinalGame, aGame, aLiveGame } from '@test/fixtures/model';
import { setNow, setUpLeague } from './harness';

const league = setUpLeague();
beforeEach(() => void setNow('2027-05-01T12:00:00Z'));

const getListing = (gameNumber: number) => ({
  id: 42600100 + gameNumber,
  date: `2027-04-2${gameNumber}`,
  tipTime: `2027-04-2${gameNumber}T23:30:00.000Z`,
});
const SCHEDULE = aSchedule(...range(1, 8).map((gameNumber) => aGame(getListing(gameNumber))));

/** `winners` has one letter per game: B for Boston, N for New York. */
function createResults(winners: string) {
  const rows = [...winners].map((winner, index) => {
    const { id, date } = getListing(index + 1);
    return [id, date, 'BOS', 'NYK', 100, winner === 'B' ? 90 : 110];
  });
  return aResultsFile(...rows);
}

/** Lists the numbers of the scheduled games, with `?` after each that may not be needed. */
async function listScheduledGames() {
  return sortBy(await league.rows('games'), 'id')
    .filter(({ status }) => status === 'Scheduled')
    .map(({ id, ifNecessary }) => `${id % 10}${ifNecessary ? '?' : ''}`)
    .join(' ');
}

it.each([
  ['', '1 2 3 4 5? 6? 7?'],
  ['BBB', '4 5? 6? 7?'],
  ['BBN', '4 5 6? 7?'],
  ['BBNN', '5 6 7?'],
  ['BBNNBN', '7'],
  ['BBBB', ''],
  ['BBNBB', ''],
])('after the winners "%s", schedules the games "%s"', async (winners, expected) => {
  await league.put(SCHEDULE, createResults(winners));
  expect(await listScheduledGames()).toBe(expected);
});

it('does not restore the games of a decided series from a newer schedule', async () => {
  await league.put(createResults('BBBB'), SCHEDULE);
  expect(await listScheduledGames()).toBe('');
});

it('restores the games when the deciding Final is withdrawn', async () => {
  const falseFinal = aFinalGame({ ...getListing(4), awayScore: 50, homeScore: 40 });
  await league.put(SCHEDULE, createResults('BBB'), aScoreboard(falseFinal));
  expect(await listScheduledGames()).toBe('');
  await league.put(aScoreboard(aLiveGame(getListing(4))));
  expect(await listScheduledGames()).toBe('5? 6? 7?');
});

it('removes a game that the league marks UNNECESSARY', async () => {
  const unnecessary = aSchedule(aGame(getListing(7))).replace('Scheduled', 'UNNECESSARY');
  await league.put(SCHEDULE, unnecessary);
  expect(await listScheduledGames()).toBe('1 2 3 4 5? 6?');
});

it('follows the series score over the file’s flag', async () => {
  await league.put(SCHEDULE, createResults('BBN'));
  await league.put(
    aScoreboard(aGame({ ...getListing(5), ifNecessary: true })),
    aScoreboard(aGame({ ...getListing(6), ifNecessary: false })),
  );
  expect(await listScheduledGames()).toBe('4 5 6? 7?');
});

it.each([
  [false, '6'],
  [true, '6?'],
])(
  'follows the flag %s if the earlier games were never imported',
  async (ifNecessary, expected) => {
    await league.put(aScoreboard(aGame({ ...getListing(6), ifNecessary })));
    expect(await listScheduledGames()).toBe(expected);
  },
);
