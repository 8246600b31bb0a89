import fc from 'fast-check';
import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import { buildBox } from '@dev/league/boxScore';
import { parseDuration } from '@dev/league/feed';
import { isActive, ROSTERS } from '@dev/league/simulator/rosters';
import { simulateNight, simulateSeason } from '@dev/league/simulator/season';
import { simulateGame } from '@dev/league/simulator/simulateGame';
import { elapsedSeconds } from '@league/clock';
import { fullName } from '@league/names';
import { TIP } from '@test/fixtures/model';

const tip = Date.parse(TIP);
const athletes = ROSTERS.flatMap((roster) => roster.athletes);

const plans = fc
  .tuple(
    fc.integer({ min: 22600001, max: 22699999 }),
    fc.shuffledSubarray([...ROSTERS], { minLength: 2, maxLength: 2 }),
  )
  .map(([id, [away, home]]) => ({ gameId: `00${id}`, away, home, tip }));

const runs = { seed: 24, numRuns: 40 };
const inEveryGame = (check) =>
  fc.assert(
    fc.property(plans, (plan) => check(simulateGame(plan))),
    runs,
  );
const teamsOf = ({ box }) => [box.awayTeam, box.homeTeam];
const total = (team, stat) => sumBy(team.players, `statistics.${stat}`);
const secondsPlayed = ({ statistics }) => parseDuration(statistics.minutes);
const getPoints = ({ actionType, shotResult }) =>
  shotResult === 'Made' ? { freethrow: 1, '2pt': 2, '3pt': 3 }[actionType] : 0;
const rising = (values) => values.toSorted((a, b) => a - b);

describe('a simulated game', () => {
  it('is the same for the same plan', () => {
    inEveryGame((game) =>
      expect(JSON.stringify(simulateGame(game.plan))).toBe(JSON.stringify(game)),
    );
  });

  it('ends with a winner, and goes to overtime only when level', () => {
    inEveryGame(({ box, actions }) => {
      const level = actions
        .filter(
          ({ actionType, subType, period }) =>
            actionType === 'period' && subType === 'end' && period >= 4,
        )
        .map(({ scoreAway, scoreHome }) => scoreAway === scoreHome);
      expect(level).toEqual([...Array(box.period - 4).fill(true), false]);
      expect(box.gameStatus).toBe(3);
    });
  });

  it('never runs either clock backwards', () => {
    inEveryGame(({ actions }) => {
      const played = actions.map(
        ({ period, clock }) => elapsedSeconds({ period, clock: '' }) - parseDuration(clock),
      );
      const instants = actions.map((action) => Date.parse(action.timeActual));
      expect(played).toEqual(rising(played));
      expect(instants).toEqual(rising(instants));
    });
  });

  it('moves the score by made shots alone', () => {
    inEveryGame(({ actions }) => {
      const totals = actions.map(
        ({ scoreAway, scoreHome }) => Number(scoreAway) + Number(scoreHome),
      );
      expect(totals.map((points, at) => points - (totals[at - 1] ?? 0))).toEqual(
        actions.map(getPoints),
      );
    });
  });

  it('has a box score that adds up', () => {
    inEveryGame((game) => {
      const length = elapsedSeconds({ period: game.box.period, clock: '' });
      for (const [team, other] of [teamsOf(game), teamsOf(game).reverse()]) {
        expect(total(team, 'points')).toBe(team.score);
        expect(sumBy(team.periods, 'score')).toBe(team.score);
        expect(
          2 * total(team, 'fieldGoalsMade') +
            total(team, 'threePointersMade') +
            total(team, 'freeThrowsMade'),
        ).toBe(team.score);
        expect(total(team, 'plusMinusPoints')).toBe(5 * (team.score - other.score));
        // Each player's minutes are rounded to a second.
        expect(Math.abs(sumBy(team.players, secondsPlayed) - 5 * length)).toBeLessThan(
          team.players.length / 2,
        );
        expect(total(team, 'assists')).toBeLessThanOrEqual(total(team, 'fieldGoalsMade'));
        expect(total(team, 'steals')).toBeLessThanOrEqual(total(other, 'turnovers'));
      }
    });
  });

  it('gives plays only to those on the court', () => {
    inEveryGame((game) => {
      const players = teamsOf(game).flatMap((team) => team.players);
      const on = new Set(
        players.filter(({ starter }) => starter === '1').map(({ personId }) => personId),
      );
      const fromTheBench = game.actions.filter(({ personId, subType }) => {
        if (subType === 'in') on.add(personId);
        return personId && !(subType === 'out' ? on.delete(personId) : on.has(personId));
      });
      expect(fromTheBench).toEqual([]);
      expect(on.size).toBe(10);
    });
  });

  it('rests the injured and lets nobody foul a seventh time', () => {
    const out = athletes.filter((athlete) => !isActive(athlete)).map(({ id }) => id);
    inEveryGame((game) => {
      const played = teamsOf(game).flatMap((team) =>
        team.players.filter((each) => each.played === '1'),
      );
      expect(played.filter(({ personId }) => out.includes(personId))).toEqual([]);
      expect(played.filter(({ statistics }) => statistics.foulsPersonal > 6)).toEqual([]);
    });
  });

  it('has, after any action, the score that the action shows', () => {
    const check = (plan, count) => {
      const { box, actions } = simulateGame(plan);
      const { period, scoreAway, scoreHome } = actions[count - 1];
      expect(buildBox(box, actions.slice(0, count))).toMatchObject({
        gameStatus: 2,
        period,
        awayTeam: { score: Number(scoreAway) },
        homeTeam: { score: Number(scoreHome) },
      });
    };
    fc.assert(fc.property(plans, fc.integer({ min: 1, max: 400 }), check), runs);
  });

  it('keeps what was played before a twist', () => {
    const check = (plan, from) => {
      const twists = [{ from, take: 1, close: true, hotHand: plan.home.athletes[0].id }];
      const { actions } = simulateGame(plan);
      const twisted = simulateGame({ ...plan, twists }).actions;
      expect(JSON.stringify(twisted.slice(0, from))).toBe(JSON.stringify(actions.slice(0, from)));
      expect(twisted).not.toEqual(actions);
    };
    fc.assert(fc.property(plans, fc.nat(380), check), runs);
  });
});

describe('the simulated league', () => {
  const games = [...simulateSeason(150, tip)];
  const teams = games.flatMap(teamsOf);
  const lines = teams.flatMap((team) => team.players.map(({ statistics }) => statistics));
  const perGame = (list, test) => list.filter(test).length / games.length;
  const tens = (line) =>
    [line.points, line.reboundsTotal, line.assists].filter((n) => n >= 10).length;

  it.each([
    ['points a team', meanBy(teams, 'score'), 108, 120],
    ['shots a team', meanBy(teams, (team) => total(team, 'fieldGoalsAttempted')), 84, 94],
    ['rebounds a team', meanBy(teams, (team) => total(team, 'reboundsTotal')), 40, 48],
    ['assists a team', meanBy(teams, (team) => total(team, 'assists')), 23, 29],
    ['turnovers a team', meanBy(teams, (team) => total(team, 'turnovers')), 11, 16],
    ['double-doubles a game', perGame(lines, (line) => tens(line) >= 2), 1, 2.5],
    ['40-point nights a game', perGame(lines, (line) => line.points >= 40), 0.02, 0.2],
    ['overtimes a game', perGame(games, ({ box }) => box.period > 4), 0.01, 0.12],
  ])('has believable %s', (_, mean, least, most) => {
    expect(mean).toBeGreaterThan(least);
    expect(mean).toBeLessThan(most);
  });

  it('gives every player a name, an id and a shirt of his own', () => {
    for (const key of [fullName, ({ id }) => id, ({ teamId, jersey }) => `${teamId} ${jersey}`]) {
      expect(new Set(athletes.map(key)).size).toBe(450);
    }
  });

  it('has all 30 teams play on a full night', () => {
    const playing = simulateNight(tip).flatMap(teamsOf);
    expect(new Set(playing.map(({ teamId }) => teamId)).size).toBe(30);
  });
});
