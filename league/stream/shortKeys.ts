import { isRecord } from './fields';

/**
 * The keys that recur in patches during a game. Any other key is sent in full, so `x` and `y` must
 * stay unused. Released apps hold this table: a change to it needs new event names.
 */
const KEY_PAIRS = Object.entries({
  // A patch
  game: 'G',
  reply: 'R',
  lines: 'L',
  plays: 'P',
  playsFrom: 'F',
  // A game
  period: 'q',
  clock: 'c',
  awayScore: 'A',
  homeScore: 'H',
  periodScores: 'Q',
  away: 'a',
  home: 'h',
  // A box score
  boxScoreAt: 'B',
  teamStats: 'T',
  min: 'm',
  pts: 'p',
  reb: 'r',
  oreb: 'o',
  dreb: 'd',
  ast: 's',
  fgm: 'f',
  fga: 'g',
  tpm: 't',
  tpa: 'u',
  ftm: 'v',
  fta: 'w',
  plusMinus: 'z',
  onCourt: 'O',
  paintPts: 'i',
  fastBreakPts: 'j',
  secondChancePts: 'k',
  benchPts: 'b',
  // A play
  seq: 'n',
  text: 'X',
  type: 'Y',
  subType: 'U',
  teamId: 'E',
  playerId: 'I',
  assistPlayerId: 'J',
  occurredAt: 'W',
  possessionTeamId: 'N',
  isClutch: 'K',
  shot: 'S',
  made: 'M',
  points: 'V',
  freeThrowMade: 'D',
  categories: 'C',
});

const SHORT_KEYS = new Map(KEY_PAIRS);
const FULL_KEYS = new Map(KEY_PAIRS.map(([fullKey, shortKey]) => [shortKey, fullKey]));

function renameKeys(value: unknown, newKeys: Map<string, string>): unknown {
  if (Array.isArray(value)) return value.map((item) => renameKeys(item, newKeys));
  if (!isRecord(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [
      newKeys.get(key) ?? key,
      renameKeys(item, newKeys),
    ]),
  );
}

export function shortenKeys(value: unknown): unknown {
  return renameKeys(value, SHORT_KEYS);
}

export function restoreKeys(value: unknown): unknown {
  return renameKeys(value, FULL_KEYS);
}
