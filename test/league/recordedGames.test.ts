import { readdirSync, readFileSync } from 'node:fs';
import { teamTotals } from '@league/boxScore';
import { flowOf } from '@league/flow';
import { SIDES } from '@league/game';
import { effectiveFieldGoals, runsOf, SHORTEST_RUN, trueShooting } from '@league/insights';
import { playLog } from '@league/playLog';
import { boxScoreFile } from '@server/feed/boxScore';
import { playByPlayFile } from '@server/feed/playByPlay';
import { describeRecorded, recordedPath } from '@test/fixtures/recorded';

const read = (name) => JSON.parse(readFileSync(recordedPath('games', name), 'utf8'));

function readGame(boxName) {
  const box = read(boxName);
  const { lines } = boxScoreFile.parse(box);
  const { plays } = playByPlayFile.parse(read(boxName.replace('boxscore', 'playbyplay')));
  const teams = SIDES.map((side) => {
    const { teamId, statistics } = box.game[`${side}Team`];
    return { side, totals: teamTotals(lines, teamId), official: statistics };
  });
  return { plays, teams };
}

describeRecorded("against the league's own figures in 44 recorded games", () => {
  let games;
  beforeAll(() => {
    const names = readdirSync(recordedPath('games'));
    games = names.filter((name) => name.startsWith('boxscore')).map(readGame);
    expect(games).toHaveLength(44);
  });

  test('lead changes, ties and largest leads are equal', () => {
    for (const { plays, teams } of games) {
      const { leadChanges, timesTied, largestLeads } = flowOf(plays);
      for (const { side, official } of teams) {
        const biggestLead = Math.abs(largestLeads[side]?.margin ?? 0);
        expect(official).toMatchObject({ leadChanges: leadChanges.length, timesTied, biggestLead });
      }
    }
  });

  test('true shooting and effective field goal percentages are equal', () => {
    for (const { totals, official } of games.flatMap(({ teams }) => teams)) {
      expect(trueShooting(totals)).toBeCloseTo(official.trueShootingPercentage, 10);
      expect(effectiveFieldGoals(totals)).toBeCloseTo(official.fieldGoalsEffectiveAdjusted, 10);
    }
  });

  test('team totals are equal', () => {
    for (const { totals, official } of games.flatMap(({ teams }) => teams)) {
      expect(official).toMatchObject({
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

  test("each game's longest run is equal", () => {
    for (const { plays, teams } of games) {
      const longest = Math.max(...teams.map(({ official }) => official.biggestScoringRun));
      const ours = Math.max(0, ...runsOf(plays).map(({ points }) => points));
      expect(ours).toBe(longest < SHORTEST_RUN ? 0 : longest);
    }
  });

  test('a buzzer-beater tops the scoring plays as clutch', () => {
    const [, top] = playLog(readGame('boxscore_0022400718.json').plays, 'Scoring');
    expect(top).toMatchObject({
      highlight: 'Clutch',
      play: { clock: '0:00', awayScore: 118, homeScore: 115 },
    });
  });
});
