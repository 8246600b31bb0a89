import { foldName } from '@league/names';
import { getTeamAliases } from '@league/teamAliases';
import { fullTeamName, TEAMS } from '@league/teams';

const CITY_OF_TWO_TEAMS = ['LA', 'Los Angeles'];

const idsByName = new Map(
  TEAMS.flatMap((team) =>
    [String(team.id), team.abbreviation, team.city, team.name, fullTeamName(team)]
      .concat(getTeamAliases(team))
      .filter((name) => !CITY_OF_TWO_TEAMS.includes(name))
      .map((name) => [foldName(name), team.id] as const),
  ),
);

export function teamIdNamed(name: string): number | undefined {
  return idsByName.get(foldName(name));
}
