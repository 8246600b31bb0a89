import dayjs from 'dayjs';
import fc from 'fast-check';
import countBy from 'lodash/countBy';
import intersection from 'lodash/intersection';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import { openingNight } from '@dev/league/openingNight';
import { actionsBy, tipOf } from '@dev/league/timeline';
import { DAY, HOUR, MINUTE, SECOND } from '@league/calendar';
import { isInLastMinutes } from '@league/clock';
import { homeMargin, involvesAny } from '@league/game';
import { teamStatsSchema } from '@league/model';
import { LEADER_STATS } from '@league/season/model';
import { BOS, DEN, NOW } from '@test/fixtures/model';
import { startDevBackend, type DevBackend } from './devBackend';

// With no zone in them, these are wall times wherever the tests run.
describe.each([
  ['on a July morning', '2025-07-15T09:20', 48],
  ['just after midnight, as a new season begins', '2025-10-01T00:02', 2],
  ['in the last minute of the year', '2025-12-31T23:59:30', 2],
])('the league, opened %s,', (_, wallTime, roundCount) => {
  const now = Date.parse(wallTime);
  let backend: DevBackend;
  beforeAll(async () => {
    // The importer derives updates only from games that are recent by its own clock.
    jest.spyOn(Date, 'now').mockReturnValue(now);
    backend = await startDevBackend(openingNight(now, roundCount), now);
  });
  afterAll(async () => {
    await backend.stop();
    jest.restoreAllMocks();
  });

  async function gamesOn(daysAway: number) {
    const { games } = await backend.getGames();
    return games.filter(
      ({ tipTime }) => tipTime && dayjs(now).add(daysAway, 'day').isSame(tipTime, 'day'),
    );
  }

  it('has every kind of game today', async () => {
    const games = await gamesOn(0);
    const some = (status, test) => games.some((game) => game.status === status && test(game));
    expect(countBy(games, 'status')).toMatchObject({
      Live: 3,
      Halftime: 1,
      Final: 2,
      Postponed: 1,
    });
    expect(
      some('Live', (game) => isInLastMinutes(game, 5) && Math.abs(homeMargin(game)) <= 5),
    ).toBe(true);
    expect(
      some('Scheduled', (game) => Math.abs(Date.parse(game.tipTime) - now) <= 3 * MINUTE),
    ).toBe(true);
    expect(some('Final', (game) => game.period > 4 && Date.parse(game.endedAt) <= now)).toBe(true);
  });

  it('has a week of finals with box scores behind it, and a week of games ahead', async () => {
    for (const days of range(1, 8)) {
      const past = (await gamesOn(-days)).filter(({ statusNote }) => !statusNote);
      expect(Object.keys(countBy(past, 'status'))).toEqual(['Final']);
      expect(Object.keys(countBy(await gamesOn(days), 'status'))).toEqual(['Scheduled']);
      const { lines, plays } = await backend.get(`/games/${past[0].id}`);
      expect(lines.filter(({ starter }) => starter)).toHaveLength(10);
      expect(plays.length).toBeGreaterThan(400);
    }
  });

  async function getNextPreview() {
    const scheduled = (await gamesOn(0)).filter(({ status }) => status === 'Scheduled');
    return backend.get(`/games/${minBy(scheduled, 'tipTime').id}/preview`);
  }

  it('has a full preview of the game that is about to tip', async () => {
    const { starters, officials, arena } = await getNextPreview();
    expect([starters.length, officials.length]).toEqual([10, 3]);
    expect(arena).toEqual({ name: expect.any(String), city: expect.any(String) });
  });

  it('lists as inactive the players that the injury report rules out', async () => {
    const { game, inactive } = await getNextPreview();
    const { updates } = await backend.get('/updates');
    const ruledOut = updates.filter(
      ({ teamId, severity }) =>
        involvesAny(game, [teamId]) && ['Out', 'Doubtful'].includes(severity),
    );
    expect(inactive.length).toBeGreaterThanOrEqual(2);
    expect(inactive.map(({ id }) => id).sort()).toEqual(
      ruledOut.map(({ playerId }) => playerId).sort(),
    );
  });

  it('has the situation of a live game', async () => {
    const { id } = (await gamesOn(0)).find(({ status }) => status === 'Live');
    const { situation, teamStats, lines, game } = await backend.get(`/games/${id}`);
    expect(situation.home).toEqual({
      timeoutsLeft: expect.any(Number),
      inBonus: expect.any(Boolean),
    });
    expect(teamStats.home.pts).toBe(game.homeScore);
    expect(lines.filter(({ onCourt }) => onCourt)).toHaveLength(10);
  });

  it('has every team stat and the attendance of a final', async () => {
    const { id } = (await gamesOn(0)).find(({ status }) => status === 'Final');
    const { teamStats, attendance } = await backend.get(`/games/${id}`);
    expect(Object.keys(teamStats.away).sort()).toEqual(Object.keys(teamStatsSchema.shape).sort());
    expect(attendance).toBeGreaterThan(10_000);
  });

  it.each(['broadcaster', 'label'])('has a %s for some scheduled games', async (field) => {
    const scheduled = (await backend.getGames()).games.filter(
      ({ status }) => status === 'Scheduled',
    );
    const count = scheduled.filter((game) => game[field]).length;
    expect(count).toBeGreaterThan(0);
    expect(count).toBeLessThan(scheduled.length / 2);
  });

  it('has a cancelled and a suspended game yesterday', async () => {
    const games = (await gamesOn(-1)).filter(({ status }) => status === 'Postponed');
    expect(games).toMatchObject([
      { statusNote: 'Suspended', period: 3 },
      { statusNote: 'Cancelled', period: 0 },
    ]);
  });

  it('has standings that count the earlier results', async () => {
    const { standings } = await backend.get('/standings');
    expect(standings.filter(({ wins, losses }) => wins + losses >= roundCount)).toHaveLength(30);
  });

  it('has ten leaders for every stat', async () => {
    const { leaders } = await backend.get('/leaders');
    expect(LEADER_STATS.map((stat) => leaders[stat].length)).toEqual(Array(6).fill(10));
  });

  it('has a game log that reaches back before the last week', async () => {
    const { leaders } = await backend.get('/leaders');
    const { games } = await backend.get(`/players/${leaders.pts[0].playerId}`);
    expect(Date.parse(games.at(-1).game.date)).toBeLessThan(now - 8 * DAY);
  });

  it('has averages for a team’s rotation', async () => {
    expect((await backend.get(`/teams/${BOS}`)).averages.players.length).toBeGreaterThanOrEqual(10);
  });

  it('has a derived depth chart only in the West', async () => {
    const [east, west] = [await backend.get(`/teams/${BOS}`), await backend.get(`/teams/${DEN}`)];
    expect([east.depthChartDerived, west.depthChartDerived]).toEqual([undefined, true]);
  });

  it.each(['Lineup', 'Trade'])('has a derived %s item', async (type) => {
    const { updates } = await backend.get('/updates');
    expect(updates).toContainEqual(expect.objectContaining({ type, derived: true }));
  });

  it('has rosters, depth charts and all three kinds of update, about its own players', async () => {
    const { roster, depthChart } = await backend.get(`/teams/${BOS}`);
    const { updates } = await backend.get('/updates');
    expect([roster.length, depthChart.length]).toEqual([15, 15]);
    expect((await backend.get('/players')).players).toHaveLength(450);
    expect(Object.keys(countBy(updates, 'type')).sort()).toEqual(['Injury', 'Lineup', 'Trade']);
    expect(
      updates.filter(
        (item) => (item.playerName && !item.playerId) || Date.parse(item.publishedAt) > now,
      ),
    ).toEqual([]);
  });
});

describe('the league, opened at any instant,', () => {
  const instants = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2030-01-01') });
  const leagues = fc
    .sample(fc.noBias(instants), { seed: 7, numRuns: 5 })
    .map((now) => ({ now, ...openingNight(now, 1) }));

  it('has a game in play for the next seven hours', () => {
    for (const { now, broadcasts } of leagues) {
      const games = broadcasts.filter(({ postponed }) => !postponed).map(({ game }) => game);
      const lulls = range(now, now + 7 * HOUR, 10 * MINUTE).filter((instant) =>
        games.every((game) => [0, game.actions.length].includes(actionsBy(game, instant))),
      );
      expect(lulls).toEqual([]);
    }
  });

  it('gives no team two games in a day', () => {
    for (const { broadcasts } of leagues) {
      const appearances = broadcasts.flatMap(({ game }) =>
        [game.box.awayTeam, game.box.homeTeam].map(
          ({ teamId }) => `${teamId} ${new Date(tipOf(game)).toDateString()}`,
        ),
      );
      expect(new Set(appearances).size).toBe(appearances.length);
    }
  });

  it('shares no game id with the run just before it', () => {
    const idsAt = (now) => openingNight(now, 1).broadcasts.map(({ game }) => game.box.gameId);
    expect(intersection(idsAt(Date.parse(NOW)), idsAt(Date.parse(NOW) + 5 * SECOND))).toEqual([]);
  });
});
