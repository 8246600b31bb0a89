import type { Game, Player, Team } from '@league/model';
import type { PlayersReply, TeamReply } from '@league/replies';
import { TEAMS } from '@league/teams';
import { selectCurrentSeasonGames } from '@league/teamSchedule';
import { teamTopic } from '../changes';
import { readDepthChart } from './depthChart';
import { toGame } from './rows';
import type { Snapshot } from './snapshot';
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

async function readSchedule(snapshot: Snapshot, teamId: number): Promise<Game[]> {
  const latestFirst = await snapshot
    .selectFrom('games')
    .selectAll()
    .where((eb) => eb.or({ homeTeamId: teamId, awayTeamId: teamId }))
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(GAME_QUERY_LIMIT)
    .execute();
  const games = latestFirst.reverse().map(toGame);
  return games.length > MAX_UNTRIMMED_GAMES ? selectCurrentSeasonGames(games) : games;
}

export async function readTeam(snapshot: Snapshot, team: Team): Promise<TeamReply> {
  const roster = await readRosters(snapshot, [team.id]);
  const games = await readSchedule(snapshot, team.id);
  return {
    ...(await readVersion(snapshot, [teamTopic(team.id)])),
    team,
    roster,
    ...(await readDepthChart(snapshot, { team, roster, games })),
    games,
  };
}

export async function readPlayers(snapshot: Snapshot): Promise<PlayersReply> {
  const teamIds = TEAMS.map(({ id }) => id);
  return {
    ...(await readVersion(snapshot, ['players'])),
    players: await readRosters(snapshot, teamIds),
  };
}
