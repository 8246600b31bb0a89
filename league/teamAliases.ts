import type { Team } from './model';

/** By team code: nicknames, and the codes and city names that broadcasters and reference sites use. */
const ALIASES: Record<string, readonly string[]> = {
  BKN: ['BRK'],
  BOS: ['Celts'],
  CHA: ['CHO'],
  CLE: ['Cavs'],
  DAL: ['Mavs'],
  DEN: ['Nugs'],
  GSW: ['GS', 'Dubs', 'San Francisco'],
  IND: ['Indy', 'Indianapolis'],
  LAC: ['Los Angeles Clippers', 'Clips'],
  LAL: ['LA Lakers'],
  MEM: ['Grizz'],
  MIN: ['Wolves', 'T-Wolves', 'Minneapolis'],
  NOP: ['NO', 'NOLA', 'Pels'],
  NYK: ['NY', 'NYC'],
  PHI: ['Sixers', 'Philly'],
  PHX: ['PHO'],
  POR: ['Blazers', 'Trailblazers'],
  SAS: ['SA'],
  TOR: ['Raps'],
  WAS: ['WSH', 'DC'],
};

export function getTeamAliases({ abbreviation }: Team): readonly string[] {
  return ALIASES[abbreviation] ?? [];
}
