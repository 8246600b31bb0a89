import type { SelectQueryBuilder } from 'kysely';
import { addDays, leagueDate, MINUTE } from '@league/calendar';
import { formatGameId } from '@league/gameId';
import { isStalled } from '@league/stalledGame';
import { clubOf } from '@league/teams';
import { toGame } from '../db/read/rows';
import type { Snapshot } from '../db/read/snapshot';
import type { GamesTable, Tables } from '../db/schema';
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

type GamesQuery = SelectQueryBuilder<Tables, 'games', GamesTable>;

function selectGames(snapshot: Snapshot): GamesQuery {
  return snapshot.selectFrom('games').selectAll().orderBy('date', 'desc').orderBy('id');
}

/** Today's and yesterday's only: a backend started in mid-season never gets older games' files. */
function selectRecentGames(snapshot: Snapshot, now: number): GamesQuery {
  const today = leagueDate(now);
  return selectGames(snapshot).where('date', 'in', [addDays(today, -1), today]);
}

export async function findStalledGames(snapshot: Snapshot, now: number): Promise<Problem[]> {
  const games = await selectGames(snapshot).where('status', 'in', ['Live', 'Halftime']).execute();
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
  const games = await selectRecentGames(snapshot, now)
    .where('status', '=', 'Scheduled')
    .where('ifNecessary', '=', false)
    .where('tipTime', '<=', new Date(now - TIP_GRACE_PERIOD).toISOString())
    .execute();
  return games.map((game) => ({
    code: 'overdue-tip',
    message:
      `${describeGame(game)} was due to tip at ${game.tipTime} and has not started. ` +
      CHECK_IMPORTER,
  }));
}

export async function findMissingBoxScores(snapshot: Snapshot, now: number): Promise<Problem[]> {
  const games = await selectRecentGames(snapshot, now).where('status', '=', 'Final').execute();
  return games
    .filter((game) => !game.boxScoreAt?.final)
    .filter((game) => now - Date.parse(game.endedAt ?? game.updatedAt) >= BOX_SCORE_GRACE_PERIOD)
    .map((game) => ({
      code: 'missing-box-score',
      message: `${describeGame(game)} is Final but has no final box score. Import its latest one.`,
    }));
}
