import { formatSubstitutions } from '@/format/substitutions';
import { buildPlayLog, getPlayEntries } from '@league/playLog';
import { buildPlays, PLAYERS } from '@test/fixtures/fullGame';
import { aLiveGame } from '@test/fixtures/model';

const SUBSTITUTIONS = [
  'Q1 9:00 out 101',
  'Q1 9:00 out 201',
  'Q1 9:00 out 102',
  'Q1 9:00 in 106',
  'Q1 9:00 in 107',
  'Q1 9:00 in 206',
];

const buildLog = (...lines) =>
  buildPlayLog(getPlayEntries(aLiveGame(), buildPlays(...lines), 'All'));
const getKinds = (...lines) => buildLog(...lines).map(({ kind }) => kind);

test("both teams' substitutions at one stoppage are one row", () => {
  expect(getKinds('Q1 9:00 timeout BOS', ...SUBSTITUTIONS)).toEqual([
    'period',
    'substitutions',
    'play',
  ]);
});

test('substitutions at another clock are another row', () => {
  expect(getKinds(...SUBSTITUTIONS, 'Q1 8:50 out 103')).toEqual([
    'period',
    'substitutions',
    'substitutions',
  ]);
});

test('a row keeps its key as more substitutions arrive', () => {
  expect(buildLog(...SUBSTITUTIONS)[1].key).toBe(buildLog(SUBSTITUTIONS[0])[1].key);
});

test('a row names who came in and went out for each team', () => {
  expect(formatSubstitutions(aLiveGame(), buildPlays(...SUBSTITUTIONS), PLAYERS)).toMatchObject([
    { club: { name: 'Celtics' }, lines: ['In: A. Lomax, C. Tolliver', 'Out: M. Quill, O. Marsh'] },
    { club: { name: 'Knicks' }, lines: ['In: H. Rourke', 'Out: T. Đurković'] },
  ]);
});

test("a row takes names from the plays' text until the box score arrives", () => {
  const play = { ...buildPlays('Q1 9:00 in 106')[0], text: 'SUB in: A. Lomax' };
  expect(formatSubstitutions(aLiveGame(), [play], [])).toMatchObject([{ lines: ['In: A. Lomax'] }]);
});
