import { byJersey, depthByPosition, getInjuriesByPlayerId, positionName } from '@league/roster';
import { anUpdate, aPlayer, BOS } from '@test/fixtures/model';

const entry = (position: string, order = 1, playerId = 1) => ({
  teamId: BOS,
  position,
  order,
  playerId,
});

test('a roster runs by number, with 0 before 00, repeats kept and blanks last', () => {
  const roster = ['', '10', '00', '7', '0', '7', '2'].map((jersey) => aPlayer({ jersey }));
  expect(byJersey(roster).map(({ jersey }) => jersey)).toEqual([
    '0',
    '00',
    '2',
    '7',
    '7',
    '10',
    '',
  ]);
});

test('positions are spelt out, and an unknown one is left as it is', () => {
  expect(['PG', 'F-C', 'WING'].map(positionName)).toEqual([
    'Point Guard',
    'Forward-Centre',
    'WING',
  ]);
});

test('a depth chart runs from point guard to centre, and then any other position', () => {
  const chart = ['6TH', 'C', 'PF', 'PG', 'SF', 'SG'].map((position) => entry(position));
  const positions = depthByPosition(chart, []).map(({ position }) => position);
  expect(positions).toEqual(['PG', 'SG', 'SF', 'PF', 'C', '6TH']);
});

test('a position has three slots, and nobody is promoted into an empty one', () => {
  const [second, third, fourth] = [2, 3, 4].map((id) => aPlayer({ id }));
  const chart = [entry('C', 4, 4), entry('C', 3, 3), entry('C', 2, 2)];
  expect(depthByPosition(chart, [second, third, fourth])[0].slots).toEqual([
    { depth: 'Starter', player: undefined },
    { depth: '2nd', player: second },
    { depth: '3rd', player: third },
  ]);
});

test('only an injury item with a player id marks a player', () => {
  const injury = anUpdate();
  const others = [anUpdate({ type: 'Trade', playerId: 102 }), anUpdate({ playerId: undefined })];
  expect(getInjuriesByPlayerId([injury, ...others])).toEqual({ 101: injury });
});
