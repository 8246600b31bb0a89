import { buildBoxRows } from '@/components/game/box/boxRows';
import { teamBox } from '@league/boxScore';
import { GAME_STATS } from '@test/fixtures/gameStats';
import { aFinalGame, BOS } from '@test/fixtures/model';

function getRowTitles(lines = GAME_STATS.lines) {
  const game = aFinalGame();
  const detail = { ...GAME_STATS, game, lines };
  const box = teamBox(detail, BOS);
  return buildBoxRows(game, detail, box, box.totals).map(({ title }) => title);
}

test('a heading separates the bench from the starters', () => {
  expect(getRowTitles()).toEqual([
    'M. Quill',
    'O. Marsh',
    'Bench',
    'I. Fenwick',
    'R. Castell',
    'Totals',
  ]);
});

test('lines with no starters have no bench heading', () => {
  const lines = GAME_STATS.lines.map((line) => ({ ...line, starter: false }));
  expect(getRowTitles(lines)).toEqual([
    'M. Quill',
    'O. Marsh',
    'I. Fenwick',
    'R. Castell',
    'Totals',
  ]);
});
