import groupBy from 'lodash/groupBy';
import { z } from 'zod';
import { BadFile } from './badFile';
import {
  cell,
  choiceCell,
  gameIdCell,
  parseTeamId,
  plainDigits,
  scoreCell,
  teamCell,
} from './cells';
import type { Cells, CsvFormat, SkipReason } from './csvFormat';
import { readRows, type CsvContent, type CsvRow } from './csvRows';
import type { CsvTable } from './csvTable';
import { dateCell } from './dates';
import { hasPlayerHeading } from './headerAliases';
import type { ResultRow } from './results';
import { getGameSkipReason } from './skippedGames';

interface Matchup {
  /** Undefined for a franchise's former code, such as `NJN`. */
  teamIds: (number | undefined)[];
  isFirstTeamHome: boolean;
}

const MATCHUP = /^(\w+)(?:\s*(@)\s*|\s+vs?\.?\s+)(\w+)$/i;
// Older seasons mark a game's stray extra rows with O or T.
const UNDECIDED_OUTCOMES = ['', 'O', 'T'];

function parseMatchup(text: string): Matchup | undefined {
  const [, first, atSign, second] = MATCHUP.exec(text) ?? [];
  if (!first || !second) return undefined;
  return { teamIds: [first, second].map(parseTeamId), isFirstTeamHome: !atSign };
}

function getSkipReason(cells: Cells): SkipReason | undefined {
  // The stats site lists a few exhibitions with nothing but the teams' totals.
  if (cells.wl && !cells.game_id && !cells.game_date && !cells.matchup) return 'unidentified game';
  return getGameSkipReason({
    gameId: cells.game_id,
    teams: [cells.team_id],
    scores: [cells.pts],
    isUnfinished: cells.wl !== undefined && UNDECIDED_OUTCOMES.includes(cells.wl),
  });
}

/** The stats site's LeagueGameFinder, LeagueGameLog and TeamGameLogs frames: two rows a game. */
export const TEAM_GAMES = {
  name: 'team games file',
  row: z
    .object({
      game_id: gameIdCell,
      game_date: dateCell,
      team_id: teamCell,
      matchup: cell('is not a matchup such as BOS @ NYK or NYK vs. BOS', parseMatchup),
      pts: scoreCell,
      wl: choiceCell(['W', 'L']).optional(),
    })
    .refine((row) => row.matchup.teamIds.some((id) => id === undefined || id === row.team_id), {
      path: ['team_id'],
      error: 'is neither team of the matchup',
    }),
  acceptsHeadings: (headings) => !hasPlayerHeading(headings),
  key: ['game_id', 'team_id'],
  dates: { column: 'game_date', type: 'game' },
  getSkipReason,
} satisfies CsvFormat;

type TeamGame = CsvRow<typeof TEAM_GAMES>;

/** A row names its own team first, unless both rows of the game share one matchup. */
function isHomeRow({ team_id: teamId, matchup }: TeamGame): boolean {
  const isSecondTeam = matchup.teamIds[1] === teamId;
  return isSecondTeam ? !matchup.isFirstTeamHome : matchup.isFirstTeamHome;
}

function findConflict(first: TeamGame, second: TeamGame): string | undefined {
  if (first.game_date !== second.game_date) return 'the dates differ';
  if (first.pts === second.pts) return 'the points are equal, and a game cannot end tied';
  const [winner, loser] = first.pts > second.pts ? [first, second] : [second, first];
  if (winner.wl === 'L' || loser.wl === 'W') return 'PTS and WL disagree about the winner';
  return undefined;
}

function mergeRows(first: TeamGame, second: TeamGame): ResultRow {
  const conflict = findConflict(first, second);
  if (conflict)
    throw new BadFile(`is the same game as row ${first.row}, but ${conflict}`, second.row);
  const [home, away] = isHomeRow(first) ? [first, second] : [second, first];
  return {
    row: first.row,
    game_id: first.game_id,
    date: first.game_date,
    away: away.team_id,
    home: home.team_id,
    away_score: away.pts,
    home_score: home.pts,
    ...(isHomeRow(first) === isHomeRow(second) && { isHomeUnknown: true }),
  };
}

/** Merges each game's two rows. A row whose opponent was skipped is skipped for the same reason. */
export function readTeamGames(table: CsvTable): CsvContent<ResultRow> {
  const { rows, skipReasons } = readRows(table, TEAM_GAMES);
  const skipReasonsByGameId = new Map(
    table.records
      .filter(({ row }) => skipReasons.has(row))
      .map(({ row, cells }) => [Number(plainDigits(cells.game_id ?? '')), skipReasons.get(row)]),
  );

  const results: ResultRow[] = [];
  for (const gameRows of Object.values(groupBy(rows, 'game_id'))) {
    const [first, second, third] = gameRows as [TeamGame, ...TeamGame[]];
    if (third) throw new BadFile(`is a third team in the game of row ${first.row}`, third.row);
    if (second) results.push(mergeRows(first, second));
    else skipReasons.set(first.row, skipReasonsByGameId.get(first.game_id) ?? 'no opponent row');
  }
  return { rows: results, skipReasons };
}
