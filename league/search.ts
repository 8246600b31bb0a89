import type { Player, Team, Update, UpdateType } from './model';
import { fullName } from './names';
import { getTeamAliases } from './teamAliases';
import { fullTeamName, teamById, TEAMS } from './teams';
import { createSearch, type Search } from './textSearch';
import { getAilment, getUpdateCategory, getUpdateTeamIds } from './updates';

const TYPE_KEYWORDS: Record<UpdateType, string> = {
  Injury: 'injury injuries',
  Trade: 'trades',
  Lineup: 'lineups',
};

/** The words that find a team, in every search box. */
function getTeamText(teamId: number): string {
  const team = teamById(teamId);
  return team ? [fullTeamName(team), team.abbreviation, ...getTeamAliases(team)].join(' ') : '';
}

function getPlayerText(player: Player): string {
  return `${fullName(player)} ${getTeamText(player.teamId)}`;
}

function getUpdateText(update: Update): string {
  const { type, playerName = '', headline } = update;
  return [
    playerName,
    ...getUpdateTeamIds(update).map(getTeamText),
    headline,
    TYPE_KEYWORDS[type],
    getUpdateCategory(update),
    type === 'Injury' ? getAilment(update) : '',
  ].join(' ');
}

export const searchTeams: Search<Team> = createSearch(TEAMS, ({ id }) => getTeamText(id));

export function createPlayerSearch(players: readonly Player[]): Search<Player> {
  return createSearch(players, getPlayerText);
}

export function isPlayer(item: Team | Player): item is Player {
  return 'teamId' in item;
}

/** One index for both, so that an exact match of one kind excludes near matches of the other. */
export function createTeamAndPlayerSearch(players: readonly Player[]): Search<Team | Player> {
  return createSearch([...TEAMS, ...players], (item) =>
    isPlayer(item) ? getPlayerText(item) : getTeamText(item.id),
  );
}

export function createUpdateSearch(updates: readonly Update[]): Search<Update> {
  return createSearch(updates, getUpdateText);
}
