import { getPlayerLabel } from '@/components/game/insights/playerLabels';
import { aPlayer } from '@test/fixtures/model';

const TEAMMATES = [
  aPlayer({ id: 1, firstName: 'Marlon', lastName: 'Quill' }),
  aPlayer({ id: 2, firstName: 'Ike', lastName: 'Marsh' }),
  aPlayer({ id: 3, firstName: 'Odell', lastName: 'Marsh' }),
  aPlayer({ id: 4, firstName: 'Otis', lastName: 'Marsh' }),
];

test.each([
  ['a unique surname', 1, 'Quill'],
  ['a shared surname', 2, 'I. Marsh'],
  ['a shared initial and surname', 3, 'Odell Marsh'],
  ['no line in the box score', 5, 'Unknown player'],
])('labels a player with %s', (_, playerId, expected) => {
  expect(getPlayerLabel(playerId, TEAMMATES)).toBe(expected);
});
