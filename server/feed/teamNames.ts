import { foldName } from '@league/names';
import { fullTeamName, TEAMS } from '@league/teams';

/** Spellings that broadcasters and reference sites use. */
const OTHER_NAMES: Record<string, string[]> = {
  BKN: ['BRK'],
  CHA: ['CHO'],
  GSW: ['GS'],
  LAC: ['Los Angeles Clippers'],
  LAL: ['LA Lakers'],
  NOP: ['NO'],
  NYK: ['NY'],
  PHI: ['Sixers'],
  PHX: ['PHO'],
  POR: ['Blazers'],
  SAS: ['SA'],
  WAS: ['WSH'],
};

const CITY_OF_TWO_TEAMS = ['LA', 'Los Angeles'];

const idsByName = new Map(
  TEAMS.flatMap((team) =>
    [String(team.id), team.abbreviation, team.city, team.name, fullTeamName(team)]
      .concat(OTHER_NAMES[team.abbreviation] ?? [])
      .filter((name) => !CITY_OF_TWO_TEAMS.includes(name))
      .map((name) => [foldName(name), team.id] as const),
  ),
);

export function teamIdNamed(name: string): number | undefined {
  return idsByName.get(foldName(name));
}
