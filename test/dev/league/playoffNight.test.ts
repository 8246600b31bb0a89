import dayjs from 'dayjs';
import sumBy from 'lodash/sumBy';
import { applyControl, jumpToPlayoffs } from '@dev/control/controls';
import { controlServer } from '@dev/control/server';
import { depthChartsFile, newsFile, rostersFile } from '@dev/league/files/csv';
import { createBroadcast } from '@dev/league/liveLeague';
import { Publisher } from '@dev/league/Publisher';
import { replayNight } from '@dev/league/replay';
import { simulateSeason } from '@dev/league/simulator/season';
import { DAY, HOUR } from '@league/calendar';
import { gameTypeOf } from '@league/gameId';
import { playoffsReplySchema } from '@league/replies';
import { startDevBackend, type DevBackend } from '../devBackend';

// Local time, in a month that has no real playoffs.
const now = Date.parse('2025-11-15T14:00');
const LIVE_GAME_7 = 42500207;
const UPCOMING_GAME_6 = 42500226;
const UNCERTAIN_GAME_7 = 42500227;

const [regularSeasonGame] = simulateSeason(1, now - HOUR);

describe('after a jump to the playoffs,', () => {
  let backend: DevBackend;
  let previousGeneration: string;
  beforeAll(async () => {
    const league = {
      broadcasts: [createBroadcast(regularSeasonGame)],
      pregameLeadMs: 0,
      injuries: [],
      outbox: [rostersFile(), depthChartsFile(), newsFile(now)],
    };
    backend = await startDevBackend(league, now);
    previousGeneration = (await backend.getGames()).generation;
    await jumpToPlayoffs(backend.publisher, now);
    await backend.moveTo(now);
  });
  afterAll(() => backend.stop());

  const getGame = async (gameId: number) =>
    (await backend.getGames()).games.find(({ id }) => id === gameId);
  const getPlayoffs = async () => playoffsReplySchema.parse(await backend.get('/playoffs'));
  const getWins = ({ teams }) => teams.map(({ wins }) => wins);

  async function getRound(roundNumber: number) {
    return (await getPlayoffs()).series.filter(({ round }) => round === roundNumber);
  }

  async function sendControl(control: string, id: number) {
    applyControl(backend.publisher.league, { id, control, side: 'home' }, now);
    await backend.moveTo(now);
  }

  it('the generation is new', async () => {
    expect((await backend.getGames()).generation).not.toBe(previousGeneration);
  });

  it('no regular-season game is left within a week', async () => {
    const { games } = await backend.getGames();
    expect(new Set(games.map(({ id }) => gameTypeOf(id)))).toEqual(new Set(['Playoffs']));
  });

  it('every team has played 82 games', async () => {
    const { standings } = await backend.get('/standings');
    expect(standings.map(({ wins, losses }) => wins + losses)).toEqual(Array(30).fill(82));
  });

  it('the play-in is over', async () => {
    const { playIn } = await getPlayoffs();
    expect(playIn.map(({ game }) => game.status)).toEqual(Array(6).fill('Final'));
  });

  it('the play-in is seeded from the standings', async () => {
    const { standings } = await backend.get('/standings');
    const getRank = (team) => standings.find(({ teamId }) => teamId === team.teamId).confRank;
    const openers = (await getPlayoffs()).playIn.slice(0, 4);
    expect(openers.map(({ conference, teams }) => [conference, ...teams.map(getRank)])).toEqual([
      ['East', 7, 8],
      ['East', 9, 10],
      ['West', 7, 8],
      ['West', 9, 10],
    ]);
  });

  it('the first round is decided', async () => {
    const leaderWins = (await getRound(1)).map((series) => Math.max(...getWins(series)));
    expect(leaderWins).toEqual(Array(8).fill(4));
  });

  it('the second round has one decided series and three running ones', async () => {
    const scores = (await getRound(2)).map((series) => getWins(series).join('-'));
    expect(scores).toEqual(['3-3', '1-4', '3-2', '2-1']);
  });

  it('a game 7 is live', async () => {
    expect(await getGame(LIVE_GAME_7)).toMatchObject({ status: 'Live', period: 3 });
  });

  it('a game is about to tip', async () => {
    const tipTime = dayjs(now).add(3, 'minute').toISOString();
    expect(await getGame(UPCOMING_GAME_6)).toMatchObject({ status: 'Scheduled', tipTime });
  });

  it('games that may not be needed are marked', async () => {
    const { games } = await backend.getGames();
    const markedIds = games.filter(({ ifNecessary }) => ifNecessary).map(({ id }) => id);
    expect(markedIds.sort()).toEqual([UNCERTAIN_GAME_7, 42500236, 42500237]);
  });

  it('a starter has playoff averages that cover both rounds', async () => {
    const { lines } = await backend.get(`/games/${LIVE_GAME_7}`);
    const { seasons } = await backend.get(`/players/${lines[0].playerId}`);
    expect(seasons.map(({ gameType }) => gameType)).toEqual(['Playoffs', 'Regular']);
    expect(seasons[0].gamesPlayed).toBeGreaterThan(6);
  });

  it('a control is refused for a game that may not be needed', async () => {
    await expect(sendControl('tip', UNCERTAIN_GAME_7)).rejects.toThrow('That game is not on.');
  });

  describe('once the controls have played a deciding game 6,', () => {
    beforeAll(async () => {
      for (const control of ['tip', 'injury', 'end']) await sendControl(control, UPCOMING_GAME_6);
    });

    it('it is Final', async () => {
      expect(await getGame(UPCOMING_GAME_6)).toMatchObject({ status: 'Final' });
    });

    it('its game 7 is removed', async () => {
      expect(await getGame(UNCERTAIN_GAME_7)).toBeUndefined();
    });
  });

  describe('ten days later,', () => {
    beforeAll(() => backend.moveTo(now + 10 * DAY));

    it('every series has stopped at its fourth win', async () => {
      const secondRound = await getRound(2);
      expect(secondRound).toHaveLength(4);
      for (const { teams, games } of secondRound) {
        const { homeScore, awayScore, homeTeamId, awayTeamId } = games.at(-1);
        const lastWinnerId = homeScore > awayScore ? homeTeamId : awayTeamId;
        expect(teams).toContainEqual(expect.objectContaining({ teamId: lastWinnerId, wins: 4 }));
        expect(games).toHaveLength(sumBy(teams, 'wins'));
      }
    });
  });
});

describe('a jump to the playoffs', () => {
  it('is refused during a replay', async () => {
    const { box, actions } = regularSeasonGame;
    const publisher = new Publisher(undefined, replayNight([{ box, actions }], now, 1));
    const reply = await controlServer(publisher).inject({ method: 'POST', url: '/playoffs' });
    expect([reply.statusCode, reply.json().message]).toEqual([
      409,
      'A replay has no playoffs. Run npm run dev without --replay.',
    ]);
  });
});
