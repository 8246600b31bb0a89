import { gameResource } from '@/store/gameDetail';
import { refreshResource } from '@/store/query/requests';
import { getEntry, updateEntries } from '@/store/replies';
import { standingsResource, teamResource, updatesResource } from '@/store/resources';
import { getCachedGames } from '@/store/scoreboard';
import { revealGames } from '@/store/spoilers/choices';
import { useVisible } from '@/store/spoilers/visible';
import { getVisibleGame } from '@/store/spoilers/visibleGames';
import { DAY, MINUTE } from '@league/calendar';
import { gameIdOf } from '@league/gameId';
import { startScenario } from '@test/alerts/support/scenario';
import { buildTipFields } from '@test/alerts/support/times';
import { GAME_STATS } from '@test/fixtures/gameStats';
import {
  aFinalGame,
  aGame,
  aLiveGame,
  aStanding,
  BOS,
  DEN,
  GAME_ID,
  LAL,
  NOW,
  NYK,
} from '@test/fixtures/model';
import { buildEastFinals } from '@test/fixtures/series';
import { DERIVED_MOVE } from '@test/fixtures/updates';

const NOW_MS = Date.parse(NOW);
const OTHER_GAME = aFinalGame({ id: GAME_ID + 1, awayTeamId: LAL, homeTeamId: DEN });

const getVisibleData = (resource) => getEntry(resource, useVisible.getState().replies).data;
const getVisibleGames = () => Object.values(getCachedGames(useVisible.getState().replies).byId);
const getCoveredIds = () =>
  getVisibleGames()
    .filter(({ isCovered }) => isCovered)
    .map(({ id }) => id);

function startHiding(games, spoilers = {}) {
  return startScenario({
    now: NOW_MS,
    games,
    saved: { spoilers: { hideScores: true, ...spoilers } },
  });
}

describe('the covered games', () => {
  test('are none by default', async () => {
    await startScenario({ now: NOW_MS, games: [aFinalGame()] });
    expect(getVisibleGames()).toMatchObject([{ awayScore: 102 }]);
  });

  test('are those that tipped in the last seven days', async () => {
    await startHiding([
      aFinalGame(buildTipFields(NOW_MS - 7 * DAY)),
      { ...OTHER_GAME, ...buildTipFields(NOW_MS - 7 * DAY - MINUTE) },
    ]);
    expect(getCoveredIds()).toEqual([GAME_ID]);
  });

  test('are the favourites\' with "Only my teams"', async () => {
    await startHiding([aFinalGame(), OTHER_GAME], { onlyMyTeams: true });
    expect(getCoveredIds()).toEqual([GAME_ID]);
  });

  test('do not include a revealed game after a restart', async () => {
    const { app } = await startHiding([aFinalGame(), OTHER_GAME]);
    await app.runAction(() => revealGames([GAME_ID]));
    await app.launch();
    expect(getCoveredIds()).toEqual([OTHER_GAME.id]);
  });

  test("are all recent games if the fan's choices cannot be read", async () => {
    await startHiding([aFinalGame()], { hideScores: 'corrupt' });
    expect(getCoveredIds()).toEqual([GAME_ID]);
  });

  test('do not show half-time', async () => {
    await startHiding([aLiveGame({ status: 'Halftime', period: 2, clock: '0:00' })]);
    expect(getVisibleGames()).toMatchObject([
      { status: 'Live', period: 0, clock: '', awayScore: 0 },
    ]);
  });

  test('have no stats', async () => {
    const { league, publishGame } = await startHiding([]);
    await publishGame(aFinalGame(), GAME_STATS);
    await refreshResource(league, gameResource(GAME_ID));
    expect(getVisibleData(gameResource(GAME_ID))).toMatchObject({
      lines: [],
      plays: [],
      badges: [],
    });
    expect(getCachedGames(useVisible.getState().replies).milestones).toEqual([]);
  });

  test("do not include a team's older results after the scoreboard reloads", async () => {
    const oldGame = aFinalGame({ id: GAME_ID - 1, ...buildTipFields(NOW_MS - 40 * DAY) });
    const { app, league } = await startHiding([oldGame, aFinalGame()]);
    await refreshResource(league, teamResource(BOS));
    await app.refreshLeague();
    expect(getVisibleData(teamResource(BOS)).games).toMatchObject([
      { awayScore: 102 },
      { isCovered: true },
    ]);
  });
});

test('a resource with no mask gives screens no data', async () => {
  await startHiding([aFinalGame()]);
  updateEntries(['unknown'], { data: { pts: 61 } });
  expect(getVisibleData({ key: 'unknown' })).toBeUndefined();
});

describe('the standings', () => {
  async function loadStandings({ league }) {
    league.standings = [BOS, NYK, LAL].map((teamId) => aStanding({ teamId }));
    await refreshResource(league, standingsResource);
    return getVisibleData(standingsResource);
  }

  test("keep only the other teams' records, with no rank", async () => {
    expect(await loadStandings(await startHiding([aFinalGame()]))).toMatchObject({
      isCovered: true,
      standings: [{ teamId: LAL, wins: 27, confRank: 0 }],
    });
  });

  test('are covered while a game past its tip has no result yet', async () => {
    expect(await loadStandings(await startHiding([aGame()]))).toMatchObject({ isCovered: true });
  });

  test('are covered whole if they arrive before the games', async () => {
    const scenario = await startHiding([]);
    updateEntries(['games'], { data: undefined });
    expect(await loadStandings(scenario)).toMatchObject({ isCovered: true, standings: [] });
  });

  test('are not covered by a playoff game', async () => {
    const scenario = await startHiding([aFinalGame({ id: gameIdOf('Playoffs', 2026, 101) })]);
    expect((await loadStandings(scenario)).standings).toHaveLength(3);
  });
});

describe('a series at 2–2', () => {
  const getSeriesId = (gameNumber) => gameIdOf('Playoffs', 2026, 100 + gameNumber);
  const getListedNumbers = () => getVisibleGames().map(({ id }) => id % 10);
  const SERIES = [1, 2, 3, 4, 5, 6, 7].map((gameNumber) => {
    const fields = {
      id: getSeriesId(gameNumber),
      ...buildTipFields(NOW_MS + (gameNumber - 4.5) * DAY),
    };
    if (gameNumber > 4) return aGame({ ...fields, ifNecessary: gameNumber === 7 || undefined });
    return aFinalGame({ ...fields, homeScore: gameNumber > 2 ? 110 : 90 });
  });

  test('omits an update derived from a game that is not listed', async () => {
    const { league } = await startHiding(SERIES);
    const buildUpdate = (gameNumber) => ({
      ...DERIVED_MOVE,
      id: `game${gameNumber}`,
      gameId: getSeriesId(gameNumber),
    });
    league.putUpdates([buildUpdate(4), buildUpdate(5)]);
    await refreshResource(league, updatesResource);
    expect(getVisibleData(updatesResource).updates).toMatchObject([{ id: 'game4' }]);
  });

  test.each([
    [[], [1, 2, 3, 4]],
    [
      [1, 2, 3],
      [1, 2, 3, 4, 5],
    ],
    [
      [1, 2, 3, 4],
      [1, 2, 3, 4, 5, 6, 7],
    ],
  ])('with games %j revealed lists games %j', async (revealedNumbers, expectedNumbers) => {
    await startHiding(SERIES, { revealedGameIds: revealedNumbers.map(getSeriesId) });
    expect(getListedNumbers()).toEqual(expectedNumbers);
  });

  test('schedules no start alert for a game that it does not list', async () => {
    const { getPending } = await startHiding(SERIES, {
      revealedGameIds: [1, 2, 3].map(getSeriesId),
    });
    expect(getPending('start')).toHaveLength(1);
  });
});

describe('seriesWins', () => {
  const [GAME_1, GAME_2, GAME_3, GAME_4] = buildEastFinals('BNB', NOW_MS + DAY);
  const GAMES = [GAME_1, GAME_2, GAME_3, GAME_4];

  const getNumbersWithWins = () =>
    getVisibleGames()
      .filter(({ seriesWins }) => seriesWins)
      .map(({ id }) => id % 10);

  test.each([
    [[], []],
    [
      [1, 2],
      [1, 2],
    ],
    [[1, 3], [1]],
    [
      [1, 2, 3],
      [1, 2, 3, 4],
    ],
  ])('with games %j of 3 revealed is on games %j', async (revealedNumbers, expectedNumbers) => {
    const revealedGameIds = revealedNumbers.map((gameNumber) => GAMES[gameNumber - 1].id);
    await startHiding(GAMES, { revealedGameIds });
    expect(getNumbersWithWins()).toEqual(expectedNumbers);
  });

  test('is only on the games before one in Watch along', async () => {
    await startHiding(GAMES, {
      hideScores: false,
      watchAlongs: { [GAME_2.id]: { seq: 0, time: 0 } },
    });
    expect(getNumbersWithWins()).toEqual([1]);
  });

  test('is kept if the earlier games are too old for the scoreboard', async () => {
    await startHiding([GAME_3, GAME_4], { revealedGameIds: [GAME_3.id] });
    expect(getNumbersWithWins()).toEqual([3, 4]);
  });

  test('is absent from an unplayed game whose series the scoreboard does not have yet', async () => {
    await startHiding([]);
    expect(getVisibleGame(GAME_4, useVisible.getState().cover).seriesWins).toBeUndefined();
  });

  test('is kept on a Final that is too old for the scoreboard', async () => {
    await startHiding([]);
    const oldGame = { ...GAME_3, ...buildTipFields(NOW_MS - 40 * DAY) };
    expect(getVisibleGame(oldGame, useVisible.getState().cover)).toBe(oldGame);
  });
});

test.each(['B', 'BB', 'BBB', 'BBN', 'BBNN', 'BBNNB'])(
  'after the winners %s, the listed games do not depend on who won the next, covered game',
  async (revealedWinners) => {
    async function listGames(coveredWinner) {
      const games = buildEastFinals(revealedWinners + coveredWinner, NOW_MS + DAY);
      const revealedGameIds = games.slice(0, revealedWinners.length).map(({ id }) => id);
      await startHiding(games, { revealedGameIds });
      return getVisibleGames().map(({ revision, updatedAt, ...game }) => game);
    }

    const expected = await listGames('B');
    expect(await listGames('N')).toEqual(expected);
  },
);

test.each([
  ['playoff', { id: gameIdOf('Playoffs', 2026, 107) }, { id: gameIdOf('Playoffs', 2026, 201) }],
  ['play-in', { id: gameIdOf('PlayIn', 2026, 101) }, { id: gameIdOf('Playoffs', 2026, 111) }],
  ['Cup', { label: 'Cup Quarterfinal' }, { id: GAME_ID + 9, label: 'Cup Semifinal' }],
])('the round after a covered %s game is not listed', async (_name, coveredFields, nextFields) => {
  const nextGame = aGame({ ...nextFields, homeTeamId: LAL, ...buildTipFields(NOW_MS + 2 * DAY) });
  await startHiding([aFinalGame(coveredFields), nextGame]);
  expect(getVisibleGames()).toMatchObject([{ isCovered: true }]);
});
