import { formatGameId, gameIdOf, gameTypeOf, seasonOf } from '@league/gameId';

it.each([
  ['0012500003', 'Preseason', 2025, 3],
  ['0022400740', 'Regular', 2024, 740],
  ['0032400001', 'AllStar', 2024, 1],
  ['0049700083', 'Playoffs', 1997, 83],
  ['0052000101', 'PlayIn', 2020, 101],
  ['0062400001', 'CupFinal', 2024, 1],
] as const)('reads and writes %s as a %s game of %i', (text, type, season, serial) => {
  expect([gameTypeOf(Number(text)), seasonOf(Number(text))]).toEqual([type, season]);
  expect(formatGameId(gameIdOf(type, season, serial))).toBe(text);
});
