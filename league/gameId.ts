// An id is a type digit, the season's two digits and a five-digit serial: 2 24 00740.
const SERIALS = 100_000;
const FIRST_SEASON = 1946;

const GAME_TYPES = ['Preseason', 'Regular', 'AllStar', 'Playoffs', 'PlayIn', 'CupFinal'] as const;

export type GameType = (typeof GAME_TYPES)[number];

export function gameTypeOf(gameId: number): GameType | undefined {
  return GAME_TYPES[Math.floor(gameId / (100 * SERIALS)) - 1];
}

/** The year in which the game's season began: 2024 for 2024-25. */
export function seasonOf(gameId: number): number {
  const year = 1900 + (Math.floor(gameId / SERIALS) % 100);
  return year < FIRST_SEASON ? year + 100 : year;
}

/** Formats the season that began in `startYear`: 2024 gives `2024-25`. */
export function formatSeason(startYear: number): string {
  return `${startYear}-${String(startYear + 1).slice(2)}`;
}

export function gameIdOf(type: GameType, season: number, serial: number): number {
  return ((GAME_TYPES.indexOf(type) + 1) * 100 + (season % 100)) * SERIALS + serial;
}

/** Returns the inclusive range of the ids of `type` in `season`, or in all seasons if omitted. */
export function getGameIdRange(type: GameType, season?: number): [first: number, last: number] {
  return [gameIdOf(type, season ?? 0, 0), gameIdOf(type, season ?? 99, SERIALS - 1)];
}

/** A playoff id ends in round, series and game: 42300163 is round 1, series 6, game 3. */
const PLAYOFF_SERIAL = /00([1-4])([0-7])[1-7]$/;

/** Returns undefined unless `gameId` is a game of a playoff series. */
export function parsePlayoffId(
  gameId: number,
): { roundNumber: number; seriesIndex: number } | undefined {
  const match = PLAYOFF_SERIAL.exec(String(gameId));
  if (gameTypeOf(gameId) !== 'Playoffs' || !match) return undefined;
  return { roundNumber: Number(match[1]), seriesIndex: Number(match[2]) };
}

/** The id as the league's files spell it: `0022400740`. */
export function formatGameId(gameId: number): string {
  return String(gameId).padStart(10, '0');
}
