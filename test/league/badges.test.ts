import { featsOf } from '@league/badges';
import type { Badge, PlayerGameLine } from '@league/model';
import { aLine } from '@test/fixtures/model';

const labels = (stats: Partial<PlayerGameLine>, careerHighs: Badge['stat'][] = []) =>
  featsOf({ ...aLine(stats), careerHighs }).map(({ label }) => label);

describe('badges', () => {
  it.each([
    [{ pts: 39, reb: 9, ast: 9 }, []],
    [{ pts: 12, tov: 10 }, []],
    [{ pts: 12, reb: 11 }, ['Double-double']],
    [{ stl: 10, blk: 10 }, ['Double-double']],
    [{ pts: 10, reb: 19, ast: 14 }, ['Triple-double']],
    [{ pts: 10, reb: 10, ast: 10, blk: 10 }, ['Triple-double']],
    [{ pts: 40 }, ['40 points']],
    [{ reb: 20 }, ['20 rebounds']],
    [{ ast: 15 }, ['15 assists']],
  ])('for %j are %j', (stats, expected) => {
    expect(labels(stats)).toEqual(expected);
  });

  it('name the stat of each milestone', () => {
    expect(featsOf({ ...aLine({ pts: 44, reb: 21 }), careerHighs: [] })).toEqual([
      { kind: 'DoubleDouble', label: 'Double-double' },
      { kind: 'Milestone', stat: 'PTS', label: '44 points' },
      { kind: 'Milestone', stat: 'REB', label: '21 rebounds' },
    ]);
  });

  it('never go to a player who did not play', () => {
    expect(labels({ played: false, pts: 40, reb: 10 })).toEqual([]);
  });

  it('mark a career high of any size', () => {
    expect(labels({ pts: 31, ast: 1 }, ['PTS', 'AST'])).toEqual([
      'Career-high 31 points',
      'Career-high 1 assist',
    ]);
  });

  it('join a career high and a big night in the same stat', () => {
    expect(labels({ pts: 50 }, ['PTS'])).toEqual(['Career-high 50 points']);
  });
});
