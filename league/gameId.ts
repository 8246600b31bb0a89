import type { Conference } from './model';

// An id is a type digit, the season's two digits and a five-digit serial: 2 24 00740.
export const SERIALS = 100_000;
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

/** Splits the ids of `type` into inclusive ranges within which a later season has higher ids. */
export function getCenturyIdRanges(type: GameType): [first: number, last: number][] {
  const [first, last] = getGameIdRange(type);
  const [earliestId] = getGameIdRange(type, FIRST_SEASON);
  return [
    [earliestId, last],
    [first, earliestId - 1],
  ];
}

export const POSTSEASON_TYPES: readonly GameType[] = ['PlayIn', 'Playoffs'];

export function isPostseason(gameId: number): boolean {
  return POSTSEASON_TYPES.some((type) => type === gameTypeOf(gameId));
}

export interface PlayoffSlot {
  roundNumber: number;
  /** Absent in round 4. */
  conference?: Conference;
  /** Counts from 0 within the round and the conference. */
  seriesIndex: number;
}

/** A playoff id ends in round, series and game: 42300163 is round 1, series 6, game 3. */
const PLAYOFF_SERIAL = /00(1[0-7]|2[0-3]|3[01]|40)[1-7]$/;

/** For rounds 1 to 3. In each, the East's series are numbered before the West's. */
const SERIES_PER_CONFERENCE = [4, 2, 1];

/** Returns undefined unless `gameId` is a game of a playoff series. */
export function parsePlayoffId(gameId: number): PlayoffSlot | undefined {
  if (gameTypeOf(gameId) !== 'Playoffs') return undefined;
  const digits = PLAYOFF_SERIAL.exec(String(gameId))?.[1];
  if (!digits) return undefined;

  const roundNumber = Number(digits[0]);
  const indexInRound = Number(digits[1]);
  const seriesCount = SERIES_PER_CONFERENCE[roundNumber - 1];
  if (!seriesCount) return { roundNumber, seriesIndex: 0 };
  const conference = indexInRound < seriesCount ? 'East' : 'West';
  return { roundNumber, conference, seriesIndex: indexInRound % seriesCount };
}

export interface PlayInSlot {
  conference: Conference;
  /** Absent for a conference's last game, whose teams come from its other two. */
  seeds?: { home: number; away: number };
  /** The playoff seed that the winner earns. Absent for the game between 9 and 10. */
  winnerSeed?: number;
}

/** The single play-in game of 2019-20 had another format, and a serial that now means East 9v10. */
export const FIRST_PLAY_IN_SEASON = 2020;

const PLAY_IN_SLOTS_BY_SERIAL: Record<number, PlayInSlot> = {
  101: { conference: 'East', seeds: { home: 7, away: 8 }, winnerSeed: 7 },
  111: { conference: 'East', seeds: { home: 9, away: 10 } },
  121: { conference: 'West', seeds: { home: 7, away: 8 }, winnerSeed: 7 },
  131: { conference: 'West', seeds: { home: 9, away: 10 } },
  201: { conference: 'East', winnerSeed: 8 },
  211: { conference: 'West', winnerSeed: 8 },
};

/** Returns undefined unless `gameId` is one of a season's six play-in games. */
export function parsePlayInId(gameId: number): PlayInSlot | undefined {
  if (gameTypeOf(gameId) !== 'PlayIn' || seasonOf(gameId) < FIRST_PLAY_IN_SEASON) return undefined;
  return PLAY_IN_SLOTS_BY_SERIAL[gameId % SERIALS];
}

/** The id as the league's files spell it: `0022400740`. */
export function formatGameId(gameId: number): string {
  return String(gameId).padStart(10, '0');
}
