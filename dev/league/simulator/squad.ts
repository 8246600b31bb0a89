import uniqBy from 'lodash/uniqBy';
import type { Side } from '@league/model';
import { fullName, shortName } from '@league/names';
import type { SheetTeam } from '../feed';
import type { Random } from '../random';
import { isActive, type Athlete, type Roster } from './rosters';

/** The stretch of each half, in minutes from its start, that a starter spends on the bench. */
interface Rest {
  starter: Athlete;
  from: number;
  until: number;
}

/** A team during one game. */
export interface Squad extends Roster {
  side: Side;
  five: Athlete[];
  rests: Rest[];
  periodFouls: number;
}

export function dressSquad(roster: Roster, side: Side, random: Random): Squad {
  const five = uniqBy(roster.athletes.filter(isActive), 'role');
  const rests = five.map((starter) => {
    const from = random.between(5, 11);
    return { starter, from, until: from + random.between(9, 12) - starter.usage * 2.5 };
  });
  return { ...roster, side, five, rests, periodFouls: 0 };
}

export function sheetTeam({ team, athletes, five }: Squad): SheetTeam {
  const bench = athletes.filter((athlete) => !five.includes(athlete));
  return {
    teamId: team.id,
    teamCity: team.city,
    teamName: team.name,
    teamTricode: team.abbreviation,
    players: [...five, ...bench].map((athlete, index) => ({
      status: isActive(athlete) ? 'ACTIVE' : 'INACTIVE',
      order: index + 1,
      personId: athlete.id,
      jerseyNum: athlete.jersey,
      ...(five.includes(athlete) ? { starter: '1', position: athlete.role } : { starter: '0' }),
      name: fullName(athlete),
      nameI: shortName(athlete),
      firstName: athlete.firstName,
      familyName: athlete.lastName,
    })),
  };
}
