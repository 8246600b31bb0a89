import pick from 'lodash/pick';
import { formatSeason, gameIdOf } from '@league/gameId';
import type { Game, Player, Team } from '@league/model';
import type { PlayersReply, TeamReply } from '@league/replies';
import { getPerGame } from '@league/season/averages';
import { TEAMS } from '@league/teams';
import { selectCurrentSeasonGames } from '@league/teamSchedule';
import { teamTopic, type Topic } from '../changes';
import { anyOf } from '../write/statements';
import { readDepthChart } from './depthChart';
import { toGame } from './rows';
import type { Snapshot } from './snapshot';
import { readStandingsSeason } from './standings';
import { readVersion } from './version';

/** Covers two whole seasons, with their preseasons and playoffs. */
const GAME_QUERY_LIMIT = 250;
/** A longer list is trimmed by whole seasons, so that no month is cut in any time zone. */
const MAX_UNTRIMMED_GAMES = 120;

function readRosters(snapshot: Snapshot, teamIds: number[]): Promise<Player[]> {
  return snapshot
    .selectFrom('players')
    .select(['id', 'firstName', 'lastName', 'position', 'jersey', 'teamId'])
    .where('onRoster', '=', true)
    .where('teamId', 'in', teamIds)
    .orderBy('lastName')
    .orderBy('firstName')
    .orderBy('id')
    .execute();
}

async function readScheduleIds(snapshot: Snapshot, teamId: number): Promise<number[]> {
  const games = await snapshot
    .selectFrom('games')
    .select(['id', 'status'])
    .where((eb) => eb.or({ homeTeamId: teamId, awayTeamId: teamId }))
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(GAME_QUERY_LIMIT)
    .execute();
  const listed = games.length > MAX_UNTRIMMED_GAMES ? selectCurrentSeasonGames(games) : games;
  return listed.map(({ id }) => id);
}

/** The ids are read first, so that no whole row of a trimmed season is parsed. */
async function readSchedule(snapshot: Snapshot, teamId: number): Promise<Game[]> {
  const rows = await snapshot
    .selectFrom('games')
    .selectAll()
    .where('id', '=', anyOf(await readScheduleIds(snapshot, teamId)))
    .orderBy('date')
    .orderBy('id')
    .execute();
  return rows.map(toGame);
}

/** A player's averages include the games that he played for other teams. */
async function readAverages(snapshot: Snapshot, roster: Player[]): Promise<TeamReply['averages']> {
  const season = await readStandingsSeason(snapshot);
  if (season === undefined) return undefined;

  const rows = await snapshot
    .selectFrom('seasonTotals')
    .selectAll()
    .where('baseGameId', '=', gameIdOf('Regular', season, 0))
    .where('playerId', '=', anyOf(roster.map(({ id }) => id)))
    .orderBy('playerId')
    .execute();
  const players = rows.map((totals) => ({
    playerId: totals.playerId,
    gamesPlayed: totals.gamesPlayed,
    perGame: pick(getPerGame(totals), 'pts', 'reb', 'ast'),
  }));
  return players.length > 0 ? { season: formatSeason(season), players } : undefined;
}

export function getTeamTopics(teamId: number): Topic[] {
  return [teamTopic(teamId), 'averages'];
}

export async function readTeam(snapshot: Snapshot, team: Team): Promise<TeamReply> {
  const roster = await readRosters(snapshot, [team.id]);
  const games = await readSchedule(snapshot, team.id);
  return {
    ...(await readVersion(snapshot, getTeamTopics(team.id))),
    team,
    roster,
    ...(await readDepthChart(snapshot, { team, roster, games })),
    games,
    averages: await readAverages(snapshot, roster),
  };
}

export async function readPlayers(snapshot: Snapshot): Promise<PlayersReply> {
  const teamIds = TEAMS.map(({ id }) => id);
  return {
    ...(await readVersion(snapshot, ['players'])),
    players: await readRosters(snapshot, teamIds),
  };
}
