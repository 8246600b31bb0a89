import countBy from 'lodash/countBy';
import has from 'lodash/has';
import { BadFile } from './badFile';
import { boxScoreFile, type BoxScore } from './boxScore';
import type { CsvFormat } from './csvFormat';
import { findHeader } from './csvHeader';
import { readRows, type CsvContent } from './csvRows';
import { readTable, type CsvTable } from './csvTable';
import { DEPTH_CHARTS, type DepthRow } from './depthCharts';
import type { GameReport } from './gameReport';
import { INJURY_REPORT, type InjuryRow } from './injuryReport';
import { createJsonError, parseJson, validateJson } from './json';
import { NEWS, type NewsRow } from './news';
import { playByPlayFile, type PlayByPlay } from './playByPlay';
import { PLAYER_GAMES, readPlayerGames, type GameLines } from './playerGames';
import { PLAYER_INDEX } from './playerIndex';
import { RESULTS, type ResultRow } from './results';
import { ROSTERS, type RosterRow } from './rosters';
import { scheduleFile, type Schedule } from './schedule';
import { scoreboardFile } from './scoreboard';
import { readTeamGames, TEAM_GAMES } from './teamGames';

type FeedContent =
  | { kind: 'scoreboard'; reports: GameReport[] }
  | { kind: 'schedule'; schedule: Schedule }
  | { kind: 'boxScore'; boxScore: BoxScore }
  | { kind: 'playByPlay'; playByPlay: PlayByPlay }
  | { kind: 'results'; rows: ResultRow[] }
  | { kind: 'playerGames'; rows: GameLines[] }
  | { kind: 'rosters'; rows: RosterRow[] }
  | { kind: 'depthCharts'; rows: DepthRow[] }
  | { kind: 'injuryReport'; rows: InjuryRow[] }
  | { kind: 'news'; rows: NewsRow[] };

/** Counts of valid rows that were not imported, by reason, such as `{ 'guest club': 2 }`. */
export type SkippedRowCounts = Record<string, number>;

export type Feed = FeedContent & { skippedRowCounts?: SkippedRowCounts };

function isGzip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BadFile('is not UTF-8 text: save it as JSON or as "CSV UTF-8"');
  }
}

function readJson(json: unknown): Feed {
  if (has(json, 'scoreboard')) {
    return { kind: 'scoreboard', reports: validateJson(json, scoreboardFile) };
  }
  if (has(json, 'leagueSchedule')) {
    return { kind: 'schedule', schedule: validateJson(json, scheduleFile) };
  }
  if (has(json, 'game.actions')) {
    return { kind: 'playByPlay', playByPlay: validateJson(json, playByPlayFile) };
  }
  if (has(json, 'game')) return { kind: 'boxScore', boxScore: validateJson(json, boxScoreFile) };
  throw createJsonError(json, 'is JSON, but not a scoreboard, box score, play-by-play or schedule');
}

function createCsvFeed<Kind extends Feed['kind'], Row>(
  kind: Kind,
  { rows, skipReasons }: CsvContent<Row>,
): { kind: Kind; rows: Row[]; skippedRowCounts: SkippedRowCounts } {
  return { kind, rows, skippedRowCounts: countBy([...skipReasons.values()]) };
}

/** Of two formats that match a header equally well, the earlier wins. */
const CSV_READERS = new Map<CsvFormat, (table: CsvTable) => Feed>([
  [RESULTS, (table) => createCsvFeed('results', readRows(table, RESULTS))],
  [ROSTERS, (table) => createCsvFeed('rosters', readRows(table, ROSTERS))],
  [DEPTH_CHARTS, (table) => createCsvFeed('depthCharts', readRows(table, DEPTH_CHARTS))],
  [INJURY_REPORT, (table) => createCsvFeed('injuryReport', readRows(table, INJURY_REPORT))],
  [NEWS, (table) => createCsvFeed('news', readRows(table, NEWS))],
  [TEAM_GAMES, (table) => createCsvFeed('results', readTeamGames(table))],
  [PLAYER_INDEX, (table) => createCsvFeed('rosters', readRows(table, PLAYER_INDEX))],
  [PLAYER_GAMES, (table) => createCsvFeed('playerGames', readPlayerGames(table))],
]);

function readCsv(text: string, fileTime: number): Feed {
  const header = findHeader(text, [...CSV_READERS.keys()]);
  if (!header) {
    throw new BadFile(
      'is neither league JSON nor CSV with the header of results, team games, player games, rosters, a player index, depth charts, an injury report or news',
    );
  }
  const readContent = CSV_READERS.get(header.format)!;
  return readContent(readTable(text, header, fileTime));
}

export function isJson(bytes: Uint8Array): boolean {
  return /^\s*\{/.test(new TextDecoder().decode(bytes.subarray(0, 1000)));
}

/**
 * Reads a league file of any kind, which its content tells. `fileTime` is its modification time in
 * milliseconds. Throws `BadFile`.
 */
export function readFeed(bytes: Uint8Array, fileTime: number = Date.now()): Feed {
  if (isGzip(bytes)) throw new BadFile('is gzipped: decompress it first, as with gunzip');
  const text = decodeText(bytes);
  if (isJson(bytes)) return readJson(parseJson(text));
  if (!text.trim()) throw new BadFile('is empty');
  if (/^\s*</.test(text)) throw new BadFile('is XML or HTML, as a failed download leaves behind');
  return readCsv(text, fileTime);
}
