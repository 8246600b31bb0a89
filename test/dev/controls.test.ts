import fc from 'fast-check';
import { applyControl } from '@dev/control/controls';
import { controlServer } from '@dev/control/server';
import { advance, createBroadcast } from '@dev/league/liveLeague';
import { openingNight } from '@dev/league/openingNight';
import { simulateNight } from '@dev/league/simulator/season';
import { cued } from '@dev/league/timeline';
import { leagueDate } from '@league/calendar';
import { isInLastMinutes } from '@league/clock';
import { homeMargin } from '@league/game';
import { NOW } from '@test/fixtures/model';
import { startDevBackend, type DevBackend } from './devBackend';

describe('the controls, through the importer and the server,', () => {
  let backend: DevBackend;
  beforeAll(async () => {
    backend = await startDevBackend(openingNight(Date.now(), 1), Date.now());
  });
  afterAll(() => backend.stop());

  const lastGame = async (status) =>
    (await backend.getGames()).games.findLast((game) => game.status === status)!;
  const post = (body) =>
    controlServer(backend.publisher).inject({ method: 'POST', url: '/orders', body });

  /** Gives the order, and returns the game as fans then get it. */
  async function order(control, { id }, side = 'home') {
    expect((await post({ id, control, side })).statusCode).toBe(200);
    await backend.moveTo(Date.now());
    return (await backend.getGames()).games.find((game) => game.id === id)!;
  }

  it('tip a later day’s game off now', async () => {
    const before = Date.now();
    const game = await order('tip', await lastGame('Scheduled'));
    const tip = Date.parse(game.tipTime!);
    expect(game).toMatchObject({ status: 'Live', period: 1, date: leagueDate(tip) });
    expect(tip).toBeGreaterThanOrEqual(before);
    expect(tip).toBeLessThanOrEqual(Date.now());
  });

  it('end a game now', async () => {
    const before = Date.now();
    const game = await order('end', await lastGame('Live'));
    expect(game.status).toBe('Final');
    expect(Date.parse(game.endedAt!)).toBeGreaterThanOrEqual(before);
    expect(Date.parse(game.endedAt!)).toBeLessThanOrEqual(Date.now());
  });

  it('postpone a game, which then takes no more orders', async () => {
    const { id, status } = await order('postpone', await lastGame('Scheduled'));
    expect(status).toBe('Postponed');
    expect((await post({ id, control: 'tip', side: 'home' })).statusCode).toBe(409);
  });

  it('make a game close and late', async () => {
    const game = await order('close', await lastGame('Scheduled'));
    expect(game.status).toBe('Live');
    expect(isInLastMinutes(game, 3)).toBe(true);
    expect(Math.abs(homeMargin(game))).toBeLessThanOrEqual(6);
  });

  it('raise a milestone for the side that was asked for', async () => {
    const game = await order('milestone', await lastGame('Scheduled'), 'away');
    expect((await backend.getGames()).milestones).toContainEqual(
      expect.objectContaining({ gameId: game.id, teamId: game.awayTeamId, stat: 'PTS' }),
    );
  });

  it('report one new injury and keep the team’s others', async () => {
    const before = (await backend.get('/updates')).updates;
    const game = await order('injury', await lastGame('Scheduled'));
    const [newest, ...rest] = (await backend.get('/updates')).updates;
    expect(newest).toMatchObject({
      type: 'Injury',
      teamId: game.homeTeamId,
      severity: 'Questionable',
    });
    expect(rest).toEqual(before);
  });

  it('refuse to postpone a game in play, and say why', async () => {
    const { id } = await lastGame('Live');
    const reply = await post({ id, control: 'postpone', side: 'home' });
    expect([reply.statusCode, reply.json().message]).toEqual([409, 'That game has tipped off.']);
  });

  it('refuse an order that they do not know', async () => {
    expect((await post({ id: 1, control: 'forfeit', side: 'home' })).statusCode).toBe(400);
  });
});

describe('a control on a game in play', () => {
  const now = Date.parse(NOW);
  const night = simulateNight(now);

  function steer(game, count, control) {
    const broadcast = createBroadcast(cued(game, count, now));
    const league = { broadcasts: [broadcast], pregameLeadMs: 0, injuries: [], outbox: [] };
    advance(league, now);
    applyControl(league, { id: Number(game.box.gameId), control, side: 'away' }, now);
    return broadcast;
  }

  it('gets there from any score before the fourth quarter, and rewrites no play that fans have seen', () => {
    const check = (index, count, control) => {
      const seen = ({ actions }) =>
        actions.slice(0, count).map(({ clock, description }) => clock + description);
      const { game, actionCount } = steer(night[index], count, control);
      expect(seen(game)).toEqual(seen(night[index]));
      expect(actionCount).toBeGreaterThan(count);
    };
    const counts = fc.integer({ min: 1, max: 380 });
    fc.assert(fc.property(fc.nat(14), counts, fc.constantFrom('close', 'milestone'), check), {
      seed: 5,
      numRuns: 60,
    });
  });

  it('is refused when too little time is left', () => {
    const rout = night.find(({ box }) => Math.abs(box.homeTeam.score - box.awayTeam.score) > 20)!;
    expect(() => steer(rout, rout.actions.length - 3, 'close')).toThrow('will not be close');
  });
});
