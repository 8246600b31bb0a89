import fc from 'fast-check';
import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import { buildBox } from '@dev/league/boxScore';
import { parseDuration } from '@dev/league/feed';
import { gameFiles } from '@dev/league/files/json';
import { drawResults } from '@dev/league/simulator/results';
import { isActive, ROSTERS } from '@dev/league/simulator/rosters';
import { simulateNight, simulateSeason } from '@dev/league/simulator/season';
import { simulateGame } from '@dev/league/simulator/simulateGame';
import { elapsedSeconds } from '@league/clock';
import { fullName } from '@league/names';
import { playByPlayFile } from '@server/feed/playByPlay';
import { TIP } from '@test/fixtures/model';

/** Where the three-point line's straight part meets its arc, in tenths of a foot. */
const CORNER_END_Y = 89.5;

const tip = Date.parse(TIP);
const athletes = ROSTERS.flatMap((roster) => roster.athletes);

const plans = fc
  .tuple(
    fc.integer({ min: 22600001, max: 22699999 }),
    fc.shuffledSubarray([...ROSTERS], { minLength: 2, maxLength: 2 }),
  )
  .map(([id, [away, home]]) => ({ gameId: `00${id}`, away, home, tip }));

const runs = { seed: 24, numRuns: 40 };
const sampleGames = fc.sample(plans, runs).map(simulateGame);
const sampleIndexes = fc.nat(sampleGames.length - 1);
const inEveryGame = (check) => sampleGames.forEach((game) => check(game));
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
    const check = (index, count) => {
      const { box, actions } = sampleGames[index];
      const { period, scoreAway, scoreHome } = actions[count - 1];
      expect(buildBox(box, actions.slice(0, count))).toMatchObject({
        gameStatus: 2,
        period,
        awayTeam: { score: Number(scoreAway) },
        homeTeam: { score: Number(scoreHome) },
      });
    };
    fc.assert(fc.property(sampleIndexes, fc.integer({ min: 1, max: 400 }), check), runs);
  });

  it('keeps what was played before an override', () => {
    const check = (index, fromIndex) => {
      const { plan, actions } = sampleGames[index];
      const overrides = [
        { fromIndex, attempt: 1, close: true, hotHandId: plan.home.athletes[0].id },
      ];
      const overridden = simulateGame({ ...plan, overrides }).actions;
      expect(JSON.stringify(overridden.slice(0, fromIndex))).toBe(
        JSON.stringify(actions.slice(0, fromIndex)),
      );
      expect(overridden).not.toEqual(actions);
    };
    fc.assert(fc.property(sampleIndexes, fc.nat(380), check), runs);
  });
});

describe('a simulated play-by-play, as the importer reads it,', () => {
  const playsByGame = sampleGames
    .slice(0, 10)
    .map((game) => playByPlayFile.parse(JSON.parse(gameFiles(game)[1].text)).plays);
  const plays = playsByGame.flat();
  const shotPlays = plays.filter(({ shot }) => shot);
  const getFeet = ({ x, y }) => Math.hypot(x, y) / 10;

  it('has every shot inside the half court', () => {
    const isInBounds = ({ x, y }) => Math.abs(x) < 250 && y > -52 && y < 417;
    expect(shotPlays.length).toBeGreaterThan(1500);
    expect(shotPlays.filter(({ shot }) => !isInBounds(shot))).toEqual([]);
  });

  it('counts three points only from behind the line', () => {
    const isBehindLine = (shot) =>
      shot.y < CORNER_END_Y ? Math.abs(shot.x) > 220 : getFeet(shot) > 23.75;
    expect(shotPlays.filter(({ shot }) => isBehindLine(shot) !== (shot.points === 3))).toEqual([]);
  });

  it('describes each shot by the distance of its location', () => {
    const mismatches = shotPlays.filter(({ text, shot }) =>
      /Layup|DUNK/.test(text)
        ? getFeet(shot) >= 5
        : !text.includes(` ${Math.floor(getFeet(shot))}' `),
    );
    expect(mismatches).toEqual([]);
  });

  it('counts paint points only from the paint', () => {
    const isInPaint = ({ x, y }) => Math.abs(x) <= 80 && y <= 137.5;
    const mismatches = shotPlays.filter(
      ({ shot, categories = [] }) => shot.made && isInPaint(shot) !== categories.includes('paint'),
    );
    expect(mismatches).toEqual([]);
  });

  it('gives shots, free throws and turnovers only to the team in possession', () => {
    const mismatches = plays.filter(
      ({ type, teamId }, index) =>
        ['2pt', '3pt', 'freethrow', 'turnover'].includes(type) &&
        plays[index - 1].possessionTeamId !== teamId,
    );
    expect(mismatches).toEqual([]);
  });

  it('lists all outgoing players of a stoppage before the incoming ones', () => {
    const sequence = plays
      .map(({ type, subType }) => (type === 'substitution' ? subType : '-'))
      .join(' ');
    expect(sequence).toContain('out out in in');
    expect(sequence).not.toContain('in out');
  });
});

describe('the simulated league', () => {
  const games = [...simulateSeason(150, tip)];
  const teams = games.flatMap(teamsOf);
  const lines = teams.flatMap((team) => team.players.map(({ statistics }) => statistics));
  const actions = games.flatMap((game) => game.actions);
  const isCornerThree = ({ actionType, yLegacy }) => actionType === '3pt' && yLegacy < CORNER_END_Y;
  const perGame = (list, test) => list.filter(test).length / games.length;
  const tens = (line) =>
    [line.points, line.reboundsTotal, line.assists].filter((n) => n >= 10).length;

  it.each([
    ['points a team', meanBy(teams, 'score'), 108, 120],
    ['shots a team', meanBy(teams, (team) => total(team, 'fieldGoalsAttempted')), 84, 94],
    ['rebounds a team', meanBy(teams, (team) => total(team, 'reboundsTotal')), 40, 48],
    ['assists a team', meanBy(teams, (team) => total(team, 'assists')), 23, 29],
    ['turnovers a team', meanBy(teams, (team) => total(team, 'turnovers')), 11, 16],
    ['paint points a team', meanBy(teams, 'statistics.pointsInThePaint'), 44, 56],
    ['fast-break points a team', meanBy(teams, 'statistics.pointsFastBreak'), 10, 18],
    ['second-chance points a team', meanBy(teams, 'statistics.pointsSecondChance'), 10, 17],
    ['bench points a team', meanBy(teams, 'statistics.benchPoints'), 25, 42],
    ['team rebounds a team', meanBy(teams, 'statistics.reboundsTeam'), 4, 11],
    ['team turnovers a team', meanBy(teams, 'statistics.turnoversTeam'), 0.3, 1.2],
    ['timeouts a game', perGame(actions, ({ actionType }) => actionType === 'timeout'), 8, 12],
    ['corner threes a game', perGame(actions, isCornerThree), 14, 24],
    ['double-doubles a game', perGame(lines, (line) => tens(line) >= 2), 1, 2.5],
    ['40-point nights a game', perGame(lines, (line) => line.points >= 40), 0.02, 0.2],
    ['overtimes a game', perGame(games, ({ box }) => box.period > 4), 0.01, 0.12],
  ])('has believable %s', (_, mean, min, max) => {
    expect(mean).toBeGreaterThan(min);
    expect(mean).toBeLessThan(max);
  });

  it('gives every player a name, an id and a shirt of his own', () => {
    for (const key of [fullName, ({ id }) => id, ({ teamId, jersey }) => `${teamId} ${jersey}`]) {
      expect(new Set(athletes.map(key)).size).toBe(450);
    }
  });

  it('has a result between every two teams', () => {
    const pairs = drawResults(tip, 1).map(({ away, home }) =>
      [away.team.id, home.team.id].sort().join(),
    );
    expect(new Set(pairs).size).toBe(435);
  });

  it('has one arena for each team', () => {
    const homeCourts = games.map(({ box }) => `${box.homeTeam.teamId} ${box.arena.arenaName}`);
    expect(new Set(homeCourts).size).toBe(30);
    expect(new Set(games.map(({ box }) => box.arena.arenaName)).size).toBe(30);
  });

  it('has all 30 teams play on a full night', () => {
    const playing = simulateNight(tip).flatMap(teamsOf);
    expect(new Set(playing.map(({ teamId }) => teamId)).size).toBe(30);
  });
});
