import { refreshResource } from '@/store/query/requests';
import { getEntry } from '@/store/replies';
import {
  getPlayerResource,
  leadersResource,
  playoffsResource,
  teamResource,
} from '@/store/resources';
import { useVisible } from '@/store/spoilers/visible';
import { addDays } from '@league/calendar';
import { buildBracket } from '@league/season/bracket';
import { startScenario } from '@test/alerts/support/scenario';
import { buildSeriesGames } from '@test/fixtures/bracket';
import { aFinalGame, aPlayer, BOS, NOW } from '@test/fixtures/model';
import {
  buildLeader,
  buildLogEntry,
  buildPastGame,
  buildSeasonAverages,
} from '@test/fixtures/season';

const OLD_GAME = buildPastGame(20);
const SWEEP = buildSeriesGames({ slot: 10, teams: ['BOS', 'MIA'], results: 'WWWW' });

/** Returns what screens get of `resource` while scores are hidden and the league has `games`. */
async function loadVisibleData(resource, games) {
  const saved = { spoilers: { hideScores: true } };
  const { league } = await startScenario({ now: Date.parse(NOW), games, saved });
  league.players = [aPlayer()];
  league.leaders = { pts: [buildLeader()] };
  league.playoffs = buildBracket(games);
  league.putCareer(aPlayer().id, {
    seasons: [buildSeasonAverages()],
    games: games.map((game) => buildLogEntry(game)),
  });
  await refreshResource(league, resource);
  return getEntry(resource, useVisible.getState().replies).data;
}

describe('a player', () => {
  const resource = getPlayerResource(aPlayer().id);

  test('has neither averages nor the log entry of a covered game', async () => {
    expect(await loadVisibleData(resource, [aFinalGame(), OLD_GAME])).toMatchObject({
      seasons: [],
      games: [{ gameId: OLD_GAME.id }],
    });
  });

  test('keeps his averages if all his games are old', async () => {
    expect((await loadVisibleData(resource, [OLD_GAME])).seasons).toHaveLength(1);
  });
});

describe.each([
  ['a regular-season game', [aFinalGame()], 0],
  ['only playoff games', SWEEP, 1],
])('with %s covered', (_name, games, expectedCount) => {
  test(`the leaders have ${expectedCount} of their 1 row`, async () => {
    const { leaders } = await loadVisibleData(leadersResource, games);
    expect(leaders.pts).toHaveLength(expectedCount);
  });

  test(`a roster has ${expectedCount} of its 1 average`, async () => {
    const { averages } = await loadVisibleData(teamResource(BOS), games);
    expect(averages?.players ?? []).toHaveLength(expectedCount);
  });
});

describe('the playoffs', () => {
  test('have no wins while a game is covered', async () => {
    const { series } = await loadVisibleData(playoffsResource, SWEEP);
    expect(series).toMatchObject([{ teams: [{ wins: 0 }, { wins: 0 }] }]);
  });

  test("omit a next round that starts after the scoreboard's dates", async () => {
    const nextRound = buildSeriesGames({ slot: 20, teams: ['BOS', 'NYK'], results: '' }).map(
      (game) => ({ ...game, date: addDays(game.date, 10) }),
    );
    const { series } = await loadVisibleData(playoffsResource, [...SWEEP, ...nextRound]);
    expect(series.map(({ round }) => round)).toEqual([1]);
  });
});
