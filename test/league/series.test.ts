import { isGameSeven } from '@league/series';
import { aGame } from '@test/fixtures/model';

test.each([
  [{ id: 42600307 }, true],
  [{ id: 42600307, ifNecessary: true }, false],
  [{ id: 42600306 }, false],
  [{ id: 22600307 }, false],
])('isGameSeven(%j) is %s', (fields, expected) => {
  expect(isGameSeven(aGame(fields))).toBe(expected);
});
