import { sql } from 'kysely';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import type { StartingLineup } from '@league/derived/lineupChanges';
import type { SourceGame } from '@league/derived/model';
import type { Appearance } from '@league/derived/moves';
import { gameTypeOf } from '@league/gameId';
import type { Player } from '@league/model';
import { teamById } from '@league/teams';
import type { Database, GamesTable } from '@server/db/schema';
import { anyOf } from '@server/db/write/statements';
import { leagueInstant } from '@server/feed/dates';

type GameColumn = 'id' | 'date' | 'tipTime' | 'awayTeamId' | 'homeTeamId' | 'boxScoreAt';

interface GameRow extends Pick<GamesTable, GameColumn> {
  boxScoreDate: string | null;
  starters: Player[] | null;
  fileTime: number | null;
}

interface RecentGames {
  lineups: StartingLineup[];
  /** Only of the players who appear for more than one team. */
  appearances: Appearance[];
}

function isExhibition({ id }: GameRow): boolean {
  const gameType = gameTypeOf(id);
  return gameType === 'Preseason' || gameType === 'AllStar';
}

function loadGameRows(db: Database, firstDate: string, today: string): Promise<GameRow[]> {
  return db
    .selectFrom('games')
    .innerJoin('gameEvidence', 'gameEvidence.gameId', 'games.id')
    .leftJoin('boxScores', 'boxScores.gameId', 'games.id')
    .select(['id', 'date', 'tipTime', 'awayTeamId', 'homeTeamId', 'boxScoreAt'])
    .select([
      sql<string | null>`details ->> 'date'`.as('boxScoreDate'),
      sql<Player[] | null>`details -> 'starters'`.as('starters'),
      sql<number | null>`
        coalesce(evidence -> 'lines', evidence -> 'preGameBoxScore') -> 'fileTime'
      `.as('fileTime'),
    ])
    .where('date', '>=', firstDate)
    .where((eb) => eb.or([eb('date', '<=', today), eb('details', 'is not', null)]))
    .where((eb) => eb.or([eb('status', '!=', 'Postponed'), eb('boxScoreAt', 'is not', null)]))
    .execute();
}

function toSourceGame({ id, date, tipTime, fileTime }: GameRow): SourceGame {
  return {
    id,
    date,
    tipTime: tipTime ? Date.parse(tipTime) : leagueInstant(date, '00:00'),
    fileTime: fileTime ?? Infinity,
  };
}

function toLineups(row: GameRow): StartingLineup[] {
  const game = toSourceGame(row);
  // A pre-game box score says nothing about the date to which its game has since moved.
  const isCurrent = row.boxScoreAt !== null || row.boxScoreDate === row.date;
  const starters = isCurrent ? (row.starters ?? []) : [];
  return [row.awayTeamId, row.homeTeamId]
    .flatMap((teamId) => teamById(teamId) ?? [])
    .map((team) => ({ game, team, starters: starters.filter(({ teamId }) => teamId === team.id) }));
}

async function loadAppearances(db: Database, games: SourceGame[]): Promise<Appearance[]> {
  const recentLines = db.selectFrom('lines').where('gameId', '=', anyOf(map(games, 'id')));
  const movedPlayers = await recentLines
    .select('playerId')
    .groupBy('playerId')
    .having(({ eb, fn }) => eb(fn.min('teamId'), '!=', fn.max('teamId')))
    .execute();
  const lines = await recentLines
    .select(['gameId', 'teamId', 'playerId as id', 'firstName', 'lastName'])
    .where('playerId', '=', anyOf(map(movedPlayers, 'playerId')))
    .execute();

  const gamesById = keyBy(games, 'id');
  return lines.flatMap(({ gameId, teamId, ...player }) => {
    const team = teamById(teamId);
    return team ? { game: gamesById[gameId]!, team, player } : [];
  });
}

/** Loads the games from `firstDate` to `today`, and later ones with a box score. Omits exhibitions. */
export async function loadRecentGames(
  db: Database,
  firstDate: string,
  today: string,
): Promise<RecentGames> {
  const rows = (await loadGameRows(db, firstDate, today)).filter((row) => !isExhibition(row));
  return {
    lineups: rows.flatMap(toLineups),
    appearances: await loadAppearances(db, rows.map(toSourceGame)),
  };
}
