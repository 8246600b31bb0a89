import range from 'lodash/range';
import { SEVERITIES, type Player, type Severity, type Team } from '@league/model';
import { TEAMS } from '@league/teams';
import { Random } from '../random';
import { inventName } from './names';

/** What is typical of each position. `threes` is a share of shots; the rest are weights. */
const ROLES = [
  { role: 'PG', position: 'G', threes: 0.45, passing: 3.2, rebounding: 0.9, blocking: 0.3 },
  { role: 'SG', position: 'G', threes: 0.52, passing: 1.7, rebounding: 1, blocking: 0.4 },
  { role: 'SF', position: 'F', threes: 0.46, passing: 1.4, rebounding: 1.3, blocking: 0.7 },
  { role: 'PF', position: 'F', threes: 0.38, passing: 1.1, rebounding: 1.9, blocking: 1.2 },
  { role: 'C', position: 'C', threes: 0.15, passing: 1.2, rebounding: 3, blocking: 2.4 },
] as const;

const DEPTH = 3;
/** Far above the league's own ids, so an invented player is never taken for a real one. */
const FIRST_PLAYER_ID = 9_000_000;

const AILMENTS = [
  'Ankle; Sprain',
  'Knee; Soreness',
  'Hamstring; Strain',
  'Calf; Tightness',
  'Hip; Contusion',
  'Shoulder; Impingement',
  'Wrist; Sprain',
  'Foot; Plantar Fasciitis',
];

export interface Injury {
  severity: Severity;
  ailment: string;
}

export interface Athlete extends Player {
  role: string;
  /** 1 for the first choice in his role. */
  order: number;
  usage: number;
  passing: number;
  rebounding: number;
  blocking: number;
  threes: number;
  /** Added to the chance of each of his field goals. */
  touch: number;
  freeThrows: number;
  injury?: Injury;
}

export interface Roster {
  team: Team;
  /** The first choices come first, then the second and the third. */
  athletes: Athlete[];
}

export function inventAilment(random: Random): string {
  return `${random.pick(['Left', 'Right'])} ${random.pick(AILMENTS)}`;
}

function inventRoster(team: Team, teamIndex: number): Roster {
  const random = new Random(team.id);
  const quality = random.between(-0.035, 0.035);
  const star = random.pick(ROLES);
  const jerseys = random.shuffle(range(46));
  const slots = range(1, DEPTH + 1).flatMap((order) => ROLES.map((usual) => ({ order, usual })));
  // Fewer injuries than a role has players, so someone can always fill it.
  const injured = random.shuffle(slots).slice(0, random.whole(1, DEPTH - 1));

  const athletes = slots.map((slot, index): Athlete => {
    const { order, usual } = slot;
    const isStar = order === 1 && usual === star;
    const allRound = isStar ? random.between(0, 1) : 0;
    const leagueIndex = teamIndex * slots.length + index;
    const injury = { severity: random.pick(SEVERITIES), ailment: inventAilment(random) };
    // Every box score has an inactive player for each team.
    if (slot === injured[0]) injury.severity = 'Out';
    return {
      ...usual,
      ...inventName(leagueIndex),
      id: FIRST_PLAYER_ID + leagueIndex,
      teamId: team.id,
      jersey: String(jerseys[index]),
      order,
      usage: isStar ? random.between(1.4, 1.9) : random.between(0.8, 1.3) - order * 0.1,
      passing: usual.passing * random.between(0.6, 1.4) + allRound * 3,
      rebounding: usual.rebounding * random.between(0.75, 1.25) + allRound,
      threes: usual.threes * random.between(0.6, 1.4),
      touch: quality + random.between(-0.02, 0.02) - (order - 1) * 0.02,
      freeThrows: random.between(0.68, 0.9),
      injury: injured.includes(slot) ? injury : undefined,
    };
  });
  return { team, athletes };
}

/** The same in every run, so a fan's trackers outlive a restart. */
export const ROSTERS: readonly Roster[] = TEAMS.map(inventRoster);

export function isActive({ injury }: Athlete): boolean {
  return injury?.severity !== 'Out' && injury?.severity !== 'Doubtful';
}
