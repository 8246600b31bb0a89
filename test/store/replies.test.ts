import get from 'lodash/get';
import { readCache } from '@/store/deviceCache';
import { gameResource, mergeGameDetail } from '@/store/gameDetail';
import { clearLeagueData } from '@/store/query/eviction';
import { refreshResource } from '@/store/query/requests';
import { getEntry } from '@/store/replies';
import { scoreboard } from '@/store/scoreboard';
import { aLine, aLiveGame, aPlay, aPlayer, GAME_ID, NOW } from '@test/fixtures/model';
import { ARENA, TEAM_STATS } from '@test/importer/detailedSamples';
import { FixedLeague } from '@test/standIns/FixedLeague';

afterEach(clearLeagueData);

test('callers share the one request in flight', async () => {
  const league = new FixedLeague();
  await Promise.all([1, 2, 3].map(() => refreshResource(league, scoreboard)));
  expect(league.requests).toHaveLength(1);
});

test('a 404 is an answer, not a failure', async () => {
  await refreshResource(new FixedLeague(), gameResource(GAME_ID));
  expect(getEntry(gameResource(GAME_ID))).toMatchObject({ data: null, failureCount: 0 });
});

test('a game is requested since its cached revision', async () => {
  const league = new FixedLeague().putGame(aLiveGame(), { plays: [aPlay()] });
  await refreshResource(league, gameResource(GAME_ID));
  await refreshResource(league, gameResource(GAME_ID));
  expect(league.requests).toEqual([
    `/games/${GAME_ID}`,
    `/games/${GAME_ID}?since=${league.now}&generation=${league.generation}`,
  ]);
});

test("a game's reply is not saved as the scoreboard if the scoreboard has not loaded", async () => {
  const league = new FixedLeague().putGame(aLiveGame(), { plays: [aPlay()] });
  await refreshResource(league, gameResource(GAME_ID));
  expect(getEntry(scoreboard).data.byId).toHaveProperty(String(GAME_ID));
  expect(await readCache(scoreboard.key)).toBeNull();
});

describe('a partial game reply', () => {
  const plays = [1, 2, 3].map((seq) => aPlay({ seq }));
  const lines = [aLine(), aLine({ playerId: 102 })];
  const cached = {
    updatedAt: NOW,
    game: aLiveGame(),
    players: [aPlayer()],
    lines,
    badges: [],
    plays,
  };
  const edited = aPlay({ seq: 2, text: 'M. Quill step-back three' });
  const reply = {
    ...cached,
    updatedAt: '2027-01-13T02:01:00.000Z',
    players: undefined,
    lines: [aLine({ pts: 3 }), aLine({ playerId: 102 })],
    playsFrom: 1,
    plays: [edited],
  };

  test('brings edits and deletions, and keeps the players and unchanged lines', () => {
    const merged = mergeGameDetail(cached, reply);
    expect(merged.plays).toEqual([plays[0], edited]);
    expect(merged.players).toBe(cached.players);
    expect(merged.lines[0].pts).toBe(3);
    expect(merged.lines[1]).toBe(lines[1]);
  });

  test('is refused when the copy that it builds on has gone', () => {
    expect(() => mergeGameDetail(undefined, reply)).toThrow('no longer cached');
  });
});

describe("a reply that changes only the home team's stats", () => {
  const situation = { timeoutsLeft: 2, inBonus: false };
  const cached = {
    updatedAt: NOW,
    game: aLiveGame(),
    teamStats: { away: TEAM_STATS, home: TEAM_STATS },
    situation: { away: situation, home: situation },
    arena: ARENA,
    officials: ['Ada Whistler'],
    players: [aPlayer()],
    lines: [aLine()],
    badges: [],
    plays: [aPlay()],
  };
  const reply = JSON.parse(JSON.stringify({ ...cached, playsFrom: 0 }));
  reply.updatedAt = '2027-01-13T02:01:00.000Z';
  reply.teamStats.home.reb = 39;

  test('changes them', () => {
    expect(mergeGameDetail(cached, reply).teamStats.home.reb).toBe(39);
  });

  test.each(['teamStats.away', 'situation', 'arena', 'officials', 'lines', 'plays'])(
    'keeps the identity of %s',
    (path) => {
      expect(get(mergeGameDetail(cached, reply), path)).toBe(get(cached, path));
    },
  );
});
