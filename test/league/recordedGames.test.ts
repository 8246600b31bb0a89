import omit from 'lodash/omit';
import { formatRecap } from '@/format/recap';
import { teamTotals } from '@league/boxScore';
import { clockSeconds } from '@league/clock';
import { flowOf } from '@league/flow';
import { homeMargin, SIDES } from '@league/game';
import { effectiveFieldGoals, runsOf, SHORTEST_RUN, trueShooting } from '@league/insights';
import { getPlayEntries } from '@league/playLog';
import { rebuildBoxScore } from '@league/rebuildBoxScore';
import { getRecap } from '@league/recap';
import { describeArchived, describeRecorded, recordedPath } from '@test/fixtures/recorded';
import { readRecordedGame, readRecordedGames } from '@test/fixtures/recordedGames';

function getTeams({ game, lines, official }) {
  return SIDES.map((side) => ({
    side,
    totals: teamTotals(lines, game[`${side}TeamId`]),
    statistics: official[`${side}Team`].statistics,
  }));
}

function getRecapText(detail) {
  return formatRecap(detail.game, getRecap(detail.game, detail), detail.players);
}

describeRecorded('in every recorded game', () => {
  let details;
  const findDetail = (gameId) => details.find(({ game }) => game.id === gameId);

  beforeAll(() => {
    details = readRecordedGames();
    expect(details.length).toBeGreaterThanOrEqual(46);
  });

  test("lead changes, ties and largest leads equal the league's", () => {
    for (const detail of details) {
      const { leadChanges, timesTied, largestLeads } = flowOf(detail.plays);
      for (const { side, statistics } of getTeams(detail)) {
        const biggestLead = Math.abs(largestLeads[side]?.margin ?? 0);
        expect(statistics).toMatchObject({
          leadChanges: leadChanges.length,
          timesTied,
          biggestLead,
        });
      }
    }
  });

  test("true shooting and effective field goal percentages equal the league's", () => {
    for (const { totals, statistics } of details.flatMap(getTeams)) {
      expect(trueShooting(totals)).toBeCloseTo(statistics.trueShootingPercentage, 10);
      expect(effectiveFieldGoals(totals)).toBeCloseTo(statistics.fieldGoalsEffectiveAdjusted, 10);
    }
  });

  test("the players' totals equal the league's", () => {
    for (const { totals, statistics } of details.flatMap(getTeams)) {
      expect(statistics).toMatchObject({
        points: totals.pts,
        reboundsPersonal: totals.reb,
        reboundsOffensive: totals.oreb,
        assists: totals.ast,
        steals: totals.stl,
        blocks: totals.blk,
        turnovers: totals.tov,
      });
    }
  });

  test("the longest run equals the league's", () => {
    for (const detail of details) {
      const expected = Math.max(
        ...getTeams(detail).map(({ statistics }) => statistics.biggestScoringRun),
      );
      const actual = Math.max(0, ...runsOf(detail.plays).map(({ points }) => points));
      expect(actual).toBe(expected < SHORTEST_RUN ? 0 : expected);
    }
  });

  test('rebuilt lines equal the box score, with minutes within 5 seconds', () => {
    for (const { game, lines, plays } of details) {
      const rebuiltLines = rebuildBoxScore(game, lines, plays).lines;
      expect(lines).toMatchObject(rebuiltLines.map((line) => omit(line, 'min', 'onCourt')));
      const errors = rebuiltLines.map(({ min }, index) =>
        Math.abs(clockSeconds(min) - clockSeconds(lines[index].min)),
      );
      expect(Math.max(...errors)).toBeLessThanOrEqual(5);
    }
  });

  test("rebuilt team stats equal the league's", () => {
    for (const detail of details) {
      const { teamStats } = rebuildBoxScore(detail.game, detail.lines, detail.plays);
      for (const { side, statistics } of getTeams(detail)) {
        expect(teamStats[side]).toMatchObject({
          reb: statistics.reboundsTotal,
          tov: statistics.turnoversTotal,
          teamReb: statistics.reboundsTeam,
          teamTov: statistics.turnoversTeam,
          paintPts: statistics.pointsInThePaint,
          fastBreakPts: statistics.pointsFastBreak,
          secondChancePts: statistics.pointsSecondChance,
          benchPts: statistics.benchPoints,
        });
      }
    }
  });

  test('a buzzer-beater is marked as the game winner', () => {
    const { game, plays } = findDetail(22400718);
    expect(getPlayEntries(game, plays, 'Scoring').at(-1)).toMatchObject({
      highlight: 'Game winner',
      play: { clock: '0:00', awayScore: 118, homeScore: 115 },
    });
  });

  test('the recap of a double-overtime game has its comeback and its winning free throw', () => {
    expect(getRecapText(findDetail(22500001))).toMatch(
      /^Oklahoma City came from 12 down.* won it on a free throw with 2\.3 seconds left in double overtime\./,
    );
  });

  test('no recap of a win by 25 or more claims a comeback or a late score', () => {
    const blowouts = details.filter(({ game }) => Math.abs(homeMargin(game)) >= 25);
    expect(blowouts).not.toHaveLength(0);
    for (const detail of blowouts) expect(getRecapText(detail)).not.toMatch(/ down | left|buzzer/);
  });
});

describeArchived('0022400762', () => {
  test('has a recap with the comeback and the winning shot', () => {
    const detail = readRecordedGame(
      recordedPath('../league-archive/games/boxscore_0022400762.json'),
    );
    expect(getRecapText(detail)).toMatch(
      /^Sacramento came from 12 down.* DeRozan won it with 2\.1 seconds left in overtime\./,
    );
  });
});
