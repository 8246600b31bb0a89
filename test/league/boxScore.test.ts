import fc from 'fast-check';
import { teamBox } from '@league/boxScore';
import { gameScore, topPerformers } from '@league/gameScore';
import { getDistinctName } from '@league/names';
import { aLine, aPlayer, BOS, NYK } from '@test/fixtures/model';

const ids = (entries) => entries.map(({ line }) => line.playerId);

function boxOf(rows, players = []) {
  const lines = rows.map((row, index) => aLine({ playerId: index + 1, ...row }));
  return teamBox({ players, lines, badges: [] }, BOS);
}

describe("a team's box", () => {
  test('splits starters, bench and those who did not play, and adds up only its own lines', () => {
    const box = boxOf([
      { pts: 20, oreb: 2 },
      { starter: false, pts: 7 },
      { starter: false, played: false },
      { teamId: NYK, pts: 30 },
    ]);
    expect([box.starters, box.bench, box.didNotPlay].map(ids)).toEqual([[1], [2], [3]]);
    expect(box.totals).toMatchObject({ pts: 27, oreb: 2 });
  });

  test('keeps the line of a player who has since been traded', () => {
    const { starters } = boxOf([{ pts: 20 }], [aPlayer({ id: 1, teamId: NYK })]);
    expect(starters).toMatchObject([{ player: { lastName: 'Quill' }, line: { pts: 20 } }]);
  });

  test('spells out team-mates who share an initial and a surname', () => {
    const names = ['Marlon', 'Milo', 'Teo'];
    const players = names.map((firstName, index) => aPlayer({ id: index + 1, firstName }));
    const titles = players.map((player) => getDistinctName(player, players));
    expect(titles).toEqual(['Marlon Quill', 'Milo Quill', 'T. Quill']);
  });

  test('lists an inactive player apart from an unused one', () => {
    const box = boxOf([{ played: false }, { played: false, inactiveReason: 'Rest' }]);
    expect([box.didNotPlay, box.inactive].map(ids)).toEqual([[1], [2]]);
  });
});

describe('game score', () => {
  const shooting = { pts: 30, fgm: 10, fga: 20, ftm: 8, fta: 10 };
  const line = aLine({ ...shooting, reb: 10, ast: 5, stl: 2, blk: 1, tov: 3 });

  test('weighs both kinds of rebound, and fouls', () => {
    expect(gameScore({ ...line, oreb: 2, dreb: 8, pf: 3 })).toBe(25);
  });

  test.each([{}, { oreb: 2, dreb: 8 }, { pf: 3 }])(
    'falls back to half of all rebounds and no fouls, given only %j',
    (known) => expect(gameScore({ ...line, ...known })).toBe(27.4),
  );
});

describe('top performers', () => {
  test('go by game score, then by points', () => {
    const box = boxOf([{ pts: 30, fga: 40 }, { pts: 8, stl: 2 }, { pts: 10 }, { pts: 12 }]);
    expect(ids(topPerformers(box))).toEqual([4, 3, 2]);
  });

  test('are the best three who played, even when sitting out would score higher', () => {
    const row = fc.record({
      played: fc.boolean(),
      pts: fc.nat(20),
      fga: fc.nat(30),
      tov: fc.nat(9),
    });
    fc.assert(
      fc.property(fc.array(row, { maxLength: 15 }), (rows) => {
        const scores = rows.filter(({ played }) => played).map((each) => gameScore(aLine(each)));
        const best = topPerformers(boxOf(rows)).map(({ line }) => gameScore(line));
        expect(best).toEqual(scores.sort((a, b) => b - a).slice(0, 3));
      }),
      { seed: 4 },
    );
  });
});
