import fc from 'fast-check';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { removeGame } from '@server/repair/remove';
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

describe('seriesWins', () => {
  const createResult = (gameNumber: number, away = 'BOS', home = 'NYK') => {
    const { id, date } = getListing(gameNumber);
    return aResultsFile([id, date, away, home, 100, 90]);
  };

  /** Lists each game's wins as `away-home`, or `none`. */
  async function listSeriesWins() {
    return sortBy(await league.rows('games'), 'id')
      .map(({ seriesWins }) => (seriesWins ? `${seriesWins.away}-${seriesWins.home}` : 'none'))
      .join(' ');
  }

  it('counts the Finals up to and including each game', async () => {
    await league.put(SCHEDULE, createResults('BBN'));
    expect(await listSeriesWins()).toBe('1-0 2-0 2-1 2-1 2-1 2-1 2-1');
  });

  it('follows the teams when they change sides', async () => {
    await league.put(createResults('BB'), createResult(3, 'NYK', 'BOS'));
    expect(await listSeriesWins()).toBe('1-0 2-0 1-2');
  });

  it('does not count a game in play', async () => {
    await league.put(createResults('N'), aScoreboard(aLiveGame(getListing(2))));
    expect(await listSeriesWins()).toBe('0-1 0-1');
  });

  it('is absent outside the playoffs', async () => {
    await league.put(aScoreboard(aFinalGame()), aScoreboard(aFinalGame({ id: 52600101 })));
    expect(await listSeriesWins()).toBe('none none');
  });

  it('is absent after a game that is not stored', async () => {
    await league.put(createResult(1), createResult(3));
    expect(await listSeriesWins()).toBe('1-0 none');
  });

  it('is absent after a played game that is still stored as Scheduled', async () => {
    await league.put(SCHEDULE, createResult(1), createResult(3));
    expect(await listSeriesWins()).toBe('1-0 1-0 none none none none none');
  });

  it('is set on the later games when the missing result arrives', async () => {
    await league.put(createResult(1), createResult(3), createResult(2));
    expect(await listSeriesWins()).toBe('1-0 2-0 3-0');
  });

  it('changes on the later games when a result is corrected', async () => {
    await league.put(createResults('BBN'), createResults('N'));
    expect(await listSeriesWins()).toBe('0-1 1-1 1-2');
  });

  it('changes on the later games when a Final is withdrawn', async () => {
    const falseFinal = aFinalGame({ ...getListing(2), awayScore: 50, homeScore: 40 });
    await league.put(SCHEDULE, createResults('B'), aScoreboard(falseFinal));
    await league.put(aScoreboard(aLiveGame(getListing(2))));
    expect(await listSeriesWins()).toBe('1-0 1-0 1-0 1-0 1-0 1-0 1-0');
  });

  it('is deleted from the later games when the operator removes a game', async () => {
    await league.put(createResults('BBN'));
    await removeGame(league.db(), getListing(2).id);
    expect(await listSeriesWins()).toBe('1-0 none');
  });

  it('is set on a series stored without it when one of its games is read again', async () => {
    await league.put(createResults('BBN'));
    await league.db().updateTable('games').set({ seriesWins: null }).execute();
    await league.put(createResult(1));
    expect(await listSeriesWins()).toBe('1-0 2-0 2-1');
  });

  it('does not depend on the import order', async () => {
    const files = [
      SCHEDULE,
      ...[1, 2, 5].map((gameNumber) => createResult(gameNumber)),
      createResult(3, 'NYK', 'BOS'),
      aScoreboard(aLiveGame(getListing(4))),
      aScoreboard(aFinalGame(getListing(4))),
    ];
    const importInOrder = async (texts: string[]) => {
      await league.clear();
      for (const text of texts) {
        const modifiedAt = `2027-04-30T12:0${files.indexOf(text)}:00Z`;
        await league.importFile(text, { modifiedAt });
      }
      return league.served();
    };
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(files, { minLength: 4 }), async (shuffled) => {
        const expected = await importInOrder(files.filter((text) => shuffled.includes(text)));
        expect(await importInOrder(shuffled)).toEqual(expected);
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});
