import { getGameLabel } from '@league/gameLabel';

it.each([
  [12400001, 'Preseason'],
  [22400740, undefined],
  [32400011, 'All-Star'],
  [52400101, 'Play-In'],
  [42400131, 'East First Round'],
  [42400141, 'West First Round'],
  [42400217, 'East Semifinals'],
  [42400221, 'West Semifinals'],
  [42400301, 'East Finals'],
  [42400311, 'West Finals'],
  [42400407, 'Finals'],
  [49600088, 'Playoffs'],
  [42400271, 'Playoffs'],
  [62400001, 'Cup Final'],
])('labels game %i as %s', (gameId, expected) => {
  expect(getGameLabel(gameId)).toBe(expected);
});

it.each([
  ['East Group A', 'Cup · East Group A'],
  ['Quarterfinal', 'Cup Quarterfinal'],
])('labels a regular-season game in the Cup stage %s', (cupStage, expected) => {
  expect(getGameLabel(22400001, cupStage)).toBe(expected);
});

it('does not take a playoff semifinal for a Cup game', () => {
  expect(getGameLabel(42400201, 'Semifinal')).toBe('East Semifinals');
});
