import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';
import { formatMinutes } from '@league/clock';
import type { PlayerGamesLine } from '@server/db/schema';
import {
  cell,
  gameIdCell,
  isBlankOrZero,
  plainDigits,
  playerNameCell,
  teamCell,
  wholeNumberCell,
} from './cells';
import type { CsvFormat, CsvRecord } from './csvFormat';
import { readRows, type CsvContent, type CsvRow } from './csvRows';
import type { CsvTable } from './csvTable';
import { blankOr, shortText } from './fields';
import { hasPlayerHeading, HEADER_ALIASES } from './headerAliases';
import { getGameSkipReason } from './skippedGames';

/** The lines of both teams in one game. */
export interface GameLines {
  gameId: number;
  lines: PlayerGamesLine[];
}

const DECIMAL_MINUTES = /^\d{1,2}([.,]\d+)?$/;
// The stats site also writes 36:12 as `36.000000:12`, and a spreadsheet as `36:12:00`.
const CLOCK_MINUTES = /^(\d{1,2})(?:\.0+)?:([0-5]?\d(?:\.\d+)?|60)(?::00)?$/;

function parseDeciseconds(text: string): number | undefined {
  if (DECIMAL_MINUTES.test(text)) return Math.round(Number(text.replace(',', '.')) * 600);
  const match = CLOCK_MINUTES.exec(text);
  return match ? Math.round(Number(match[1]) * 600 + Number(match[2]) * 10) : undefined;
}

function parsePlusMinus(text: string): number | undefined {
  const digits = plainDigits(text.replace(/^[-−+]/, ''));
  if (!/^\d{1,3}$/.test(digits)) return undefined;
  // Subtraction, because negating 0 gives -0.
  return /^[-−]/.test(text) ? 0 - Number(digits) : Number(digits);
}

const countCell = wholeNumberCell(0, 999);
const optionalCountCell = blankOr(countCell).optional();

const REQUIRED_COUNTS = {
  pts: countCell,
  reb: countCell,
  ast: countCell,
  stl: countCell,
  blk: countCell,
  tov: countCell,
  fgm: countCell,
  fga: countCell,
  tpm: countCell,
  tpa: countCell,
  ftm: countCell,
  fta: countCell,
};
const COUNT_COLUMNS = z.object(REQUIRED_COUNTS).keyof().options;
const ZERO_COUNTS = Object.fromEntries(COUNT_COLUMNS.map((column) => [column, '0']));

/** The stats site's PlayerGameLogs, LeagueGameLog, LeagueGameFinder and BoxScoreTraditional frames. */
export const PLAYER_GAMES = {
  name: 'player games file',
  row: z
    .object({
      game_id: gameIdCell,
      player_id: wholeNumberCell(1, 2 ** 31 - 1),
      team_id: teamCell,
      player_name: playerNameCell.pipe(z.string().min(1)),
      first_name: shortText.optional(),
      min: blankOr(cell('is not minutes such as 36.2 or 36:12', parseDeciseconds)),
      ...REQUIRED_COUNTS,
      oreb: optionalCountCell,
      dreb: optionalCountCell,
      pf: optionalCountCell,
      plus_minus: blankOr(cell('is not a whole number such as -7', parsePlusMinus)).optional(),
    })
    .refine((row) => row.min !== null || COUNT_COLUMNS.every((column) => row[column] === 0), {
      path: ['min'],
    }),
  aliases: HEADER_ALIASES.playerGames,
  acceptsHeadings: hasPlayerHeading,
  identifyingColumns: ['game_id', 'pts'],
  key: ['game_id', 'player_id'],
  getSkipReason: (cells) => getGameSkipReason({ gameId: cells.game_id, teams: [cells.team_id] }),
} satisfies CsvFormat;

type PlayerGameRow = CsvRow<typeof PLAYER_GAMES>;

/** A player who did not play has no minutes, and his counts may be blank. */
function fillUnplayedCounts({ row, cells }: CsvRecord): CsvRecord {
  const isUnplayed = !cells.min && COUNT_COLUMNS.every((column) => isBlankOrZero(cells[column]));
  return { row, cells: isUnplayed ? { ...cells, ...ZERO_COUNTS } : cells };
}

/** `name` is a full name, or a last name if the file also has a column of first names. */
function splitName(
  name: string,
  firstName = name.includes(' ') ? name.split(' ')[0]! : '',
): Pick<PlayerGamesLine, 'firstName' | 'lastName'> {
  const prefix = `${firstName} `;
  return { firstName, lastName: name.startsWith(prefix) ? name.slice(prefix.length) : name };
}

function createLine(playerGame: PlayerGameRow): PlayerGamesLine {
  const { row, game_id, player_id, team_id, player_name, first_name, min, plus_minus, ...counts } =
    playerGame;
  const deciseconds = min ?? 0;
  return {
    playerId: player_id,
    teamId: team_id,
    ...splitName(player_name, first_name),
    played: min !== null,
    min: formatMinutes(deciseconds / 10),
    deciseconds,
    ...counts,
    plusMinus: plus_minus ?? 0,
    oreb: counts.oreb ?? null,
    dreb: counts.dreb ?? null,
    pf: counts.pf ?? null,
  };
}

/** Groups the rows by game, each team's longest minutes first. A game with one team is skipped. */
export function readPlayerGames(table: CsvTable): CsvContent<GameLines> {
  const records = table.records.map(fillUnplayedCounts);
  const { rows, skipReasons } = readRows({ ...table, records }, PLAYER_GAMES);

  const games: GameLines[] = [];
  for (const [gameId, gameRows] of Object.entries(groupBy(rows, 'game_id'))) {
    if (uniqBy(gameRows, 'team_id').length === 1) {
      for (const { row } of gameRows) skipReasons.set(row, 'no opponent row');
      continue;
    }
    const lines = gameRows.map(createLine);
    games.push({
      gameId: Number(gameId),
      lines: orderBy(lines, ['teamId', 'deciseconds', 'playerId'], ['asc', 'desc', 'asc']),
    });
  }
  return { rows: games, skipReasons };
}
