import range from 'lodash/range';
import { gameTypeOf } from '@league/gameId';
import type { Team } from '@league/model';
import { fullName, shortName } from '@league/names';
import { TEAMS } from '@league/teams';
import type { BoxArena, ScheduleDetails, ScoreSheet } from '../feed';
import { Random } from '../random';
import { inventName } from './names';
import type { GamePlan } from './plan';
import { ROSTERS } from './rosters';

/** A team's own `city` can be a state, as in Utah. */
const HOME_CITIES: Record<string, [city: string, state: string]> = {
  ATL: ['Atlanta', 'GA'],
  BKN: ['Brooklyn', 'NY'],
  BOS: ['Boston', 'MA'],
  CHA: ['Charlotte', 'NC'],
  CHI: ['Chicago', 'IL'],
  CLE: ['Cleveland', 'OH'],
  DAL: ['Dallas', 'TX'],
  DEN: ['Denver', 'CO'],
  DET: ['Detroit', 'MI'],
  GSW: ['San Francisco', 'CA'],
  HOU: ['Houston', 'TX'],
  IND: ['Indianapolis', 'IN'],
  LAC: ['Inglewood', 'CA'],
  LAL: ['Los Angeles', 'CA'],
  MEM: ['Memphis', 'TN'],
  MIA: ['Miami', 'FL'],
  MIL: ['Milwaukee', 'WI'],
  MIN: ['Minneapolis', 'MN'],
  NOP: ['New Orleans', 'LA'],
  NYK: ['New York', 'NY'],
  OKC: ['Oklahoma City', 'OK'],
  ORL: ['Orlando', 'FL'],
  PHI: ['Philadelphia', 'PA'],
  PHX: ['Phoenix', 'AZ'],
  POR: ['Portland', 'OR'],
  SAC: ['Sacramento', 'CA'],
  SAS: ['San Antonio', 'TX'],
  TOR: ['Toronto', 'ON'],
  UTA: ['Salt Lake City', 'UT'],
  WAS: ['Washington', 'DC'],
};

const ARENA_TYPES = ['Arena', 'Center', 'Fieldhouse', 'Garden', 'Forum'];
const TV_CHANNELS = ['Arc TV', 'HoopsNet', 'Baseline Sports'];
const CUP_GROUPS = ['A', 'B', 'C'];

const CREW_COUNT = 24;
const CREW_SIZE = 3;
/** Indexes for `inventName`, after those of the players. */
const FIRST_OFFICIAL_INDEX = ROSTERS.flatMap(({ athletes }) => athletes).length;
const FIRST_ARENA_INDEX = FIRST_OFFICIAL_INDEX + CREW_COUNT * CREW_SIZE;

function inventArena(team: Team): BoxArena {
  const [arenaCity, arenaState] = HOME_CITIES[team.abbreviation]!;
  const { lastName } = inventName(FIRST_ARENA_INDEX + TEAMS.indexOf(team));
  const arenaName = `${lastName} ${new Random(team.id).pick(ARENA_TYPES)}`;
  return { arenaName, arenaCity, arenaState };
}

function inventOfficials(crewIndex: number): ScoreSheet['officials'] {
  return range(CREW_SIZE).map((index) => {
    const official = inventName(FIRST_OFFICIAL_INDEX + crewIndex * CREW_SIZE + index);
    return {
      name: fullName(official),
      nameI: shortName(official),
      firstName: official.firstName,
      familyName: official.lastName,
      assignment: `OFFICIAL${index + 1}`,
    };
  });
}

export function inventSheetDetails(
  homeTeam: Team,
  random: Random,
): Pick<ScoreSheet, 'attendance' | 'arena' | 'officials'> {
  return {
    attendance: random.whole(15_000, 20_000),
    arena: inventArena(homeTeam),
    officials: inventOfficials(random.whole(0, CREW_COUNT - 1)),
  };
}

/** A night's ids are consecutive, so every full night has games with and without TV. */
export function inventScheduleDetails({ gameId, away, home }: GamePlan): ScheduleDetails {
  const id = Number(gameId);
  const random = new Random(id);
  const { conference } = home.team;
  const details: ScheduleDetails = {};
  if (id % 4 === 0) details.nationalTvChannel = random.pick(TV_CHANNELS);
  if (id % 3 === 0 && gameTypeOf(id) === 'Regular' && away.team.conference === conference) {
    details.gameLabel = 'NBA Cup';
    details.gameSubLabel = `${conference} Group ${random.pick(CUP_GROUPS)}`;
  }
  return details;
}
