import { addDays, leagueDate, MINUTE } from '@league/calendar';
import { formatGameId } from '@league/gameId';
import { isStalled } from '@league/stalledGame';
import { clubOf } from '@league/teams';
import { toGame } from '../db/read/rows';
import type { Snapshot } from '../db/read/snapshot';
import type { GamesTable } from '../db/schema';
import type { Problem } from './problem';

// Recorded games start 6 to 16 minutes after their listed tip.
const TIP_GRACE_PERIOD = 30 * MINUTE;
const BOX_SCORE_GRACE_PERIOD = 10 * MINUTE;

const CHECK_IMPORTER = 'Check that the importer is running and that new files are reaching it.';

function describeGame(row: GamesTable): string {
  const game = toGame(row);
  const matchup = `${clubOf(game, 'away').abbreviation} at ${clubOf(game, 'home').abbreviation}`;
  return `Game ${formatGameId(game.id)} (${matchup})`;
}

/** Older games are not checked: a backend started in mid-season never gets their files. */
function getOldestCheckedDate(now: number): string {
  return addDays(leagueDate(now), -1);
}

export async function findStalledGames(snapshot: Snapshot, now: number): Promise<Problem[]> {
  const games = await snapshot
    .selectFrom('games')
    .selectAll()
    .where('status', 'in', ['Live', 'Halftime'])
    .orderBy('date', 'desc')
    .orderBy('id')
    .execute();
  return games
    .filter((game) => isStalled(game, now))
    .map((game) => ({
      code: 'stalled-game',
      message:
        `${describeGame(game)} is in play but has not changed since ${game.updatedAt}. ` +
        CHECK_IMPORTER,
    }));
}

export async function findOverdueTips(snapshot: Snapshot, now: number): Promise<Problem[]> {
  const games = await snapshot
    .selectFrom('games')
    .selectAll()
    .where('date', '>=', getOldestCheckedDate(now))
    .where('status', '=', 'Scheduled')
    .where('ifNecessary', '=', false)
    .where('tipTime', '<=', new Date(now - TIP_GRACE_PERIOD).toISOString())
    .orderBy('date', 'desc')
    .orderBy('id')
    .execute();
  return games.map((game) => ({
    code: 'overdue-tip',
    message:
      `${describeGame(game)} was due to tip at ${game.tipTime} and has not started. ` +
      CHECK_IMPORTER,
  }));
}

export async function findMissingBoxScores(snapshot: Snapshot, now: number): Promise<Problem[]> {
  const games = await snapshot
    .selectFrom('games')
    .selectAll()
    .where('date', '>=', getOldestCheckedDate(now))
    .where('status', '=', 'Final')
    .orderBy('date', 'desc')
    .orderBy('id')
    .execute();
  return games
    .filter((game) => !game.boxScoreAt?.final)
    .filter((game) => now - Date.parse(game.endedAt ?? game.updatedAt) >= BOX_SCORE_GRACE_PERIOD)
    .map((game) => ({
      code: 'missing-box-score',
      message: `${describeGame(game)} is Final but has no final box score. Import its latest one.`,
    }));
}
