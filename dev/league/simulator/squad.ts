import uniqBy from 'lodash/uniqBy';
import type { Side } from '@league/model';
import { fullName, shortName } from '@league/names';
import type { SheetPlayer, SheetTeam } from '../feed';
import type { Random } from '../random';
import { isActive, type Athlete, type Roster } from './rosters';

interface RoleRotation {
  /** The role's active players, the starter first. */
  depth: Athlete[];
  /** When the starter rests, in minutes from the start of each half. */
  restFrom: number;
  restUntil: number;
}

/** A team during one game. */
export interface Squad extends Roster {
  side: Side;
  five: Athlete[];
  rotations: RoleRotation[];
}

export function createSquad(roster: Roster, side: Side, random: Random): Squad {
  const active = roster.athletes.filter(isActive);
  const five = uniqBy(active, 'role');
  const rotations = five.map((starter) => {
    const depth = active.filter(({ role }) => role === starter.role);
    const restFrom = random.between(5, 11);
    return { depth, restFrom, restUntil: restFrom + random.between(9, 12) - starter.usage * 2.5 };
  });
  return { ...roster, side, five, rotations };
}

function buildSheetPlayer(athlete: Athlete, isStarter: boolean): SheetPlayer {
  const injury = isActive(athlete) ? undefined : athlete.injury;
  return {
    status: injury ? 'INACTIVE' : 'ACTIVE',
    notPlayingReason: injury ? 'INACTIVE_INJURY' : undefined,
    notPlayingDescription: injury?.ailment,
    personId: athlete.id,
    jerseyNum: athlete.jersey,
    position: isStarter ? athlete.role : undefined,
    starter: isStarter ? '1' : '0',
    name: fullName(athlete),
    nameI: shortName(athlete),
    firstName: athlete.firstName,
    familyName: athlete.lastName,
  };
}

export function buildSheetTeam({ team, athletes, five }: Squad): SheetTeam {
  const bench = athletes.filter((athlete) => !five.includes(athlete));
  return {
    teamId: team.id,
    teamCity: team.city,
    teamName: team.name,
    teamTricode: team.abbreviation,
    players: [...five, ...bench].map((athlete) =>
      buildSheetPlayer(athlete, five.includes(athlete)),
    ),
  };
}
