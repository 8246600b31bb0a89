import type { Game, Side, Team } from './model';

export const CONFERENCE_OF_DIVISION = {
  Atlantic: 'East',
  Central: 'East',
  Southeast: 'East',
  Northwest: 'West',
  Pacific: 'West',
  Southwest: 'West',
} as const;

type Division = keyof typeof CONFERENCE_OF_DIVISION;

function team(id: number, code: string, city: string, name: string, division: Division): Team {
  const conference = CONFERENCE_OF_DIVISION[division];
  return { id, abbreviation: code, city, name, conference, division };
}

export const TEAMS: readonly Team[] = [
  team(1610612737, 'ATL', 'Atlanta', 'Hawks', 'Southeast'),
  team(1610612738, 'BOS', 'Boston', 'Celtics', 'Atlantic'),
  team(1610612751, 'BKN', 'Brooklyn', 'Nets', 'Atlantic'),
  team(1610612766, 'CHA', 'Charlotte', 'Hornets', 'Southeast'),
  team(1610612741, 'CHI', 'Chicago', 'Bulls', 'Central'),
  team(1610612739, 'CLE', 'Cleveland', 'Cavaliers', 'Central'),
  team(1610612742, 'DAL', 'Dallas', 'Mavericks', 'Southwest'),
  team(1610612743, 'DEN', 'Denver', 'Nuggets', 'Northwest'),
  team(1610612765, 'DET', 'Detroit', 'Pistons', 'Central'),
  team(1610612744, 'GSW', 'Golden State', 'Warriors', 'Pacific'),
  team(1610612745, 'HOU', 'Houston', 'Rockets', 'Southwest'),
  team(1610612754, 'IND', 'Indiana', 'Pacers', 'Central'),
  team(1610612746, 'LAC', 'LA', 'Clippers', 'Pacific'),
  team(1610612747, 'LAL', 'Los Angeles', 'Lakers', 'Pacific'),
  team(1610612763, 'MEM', 'Memphis', 'Grizzlies', 'Southwest'),
  team(1610612748, 'MIA', 'Miami', 'Heat', 'Southeast'),
  team(1610612749, 'MIL', 'Milwaukee', 'Bucks', 'Central'),
  team(1610612750, 'MIN', 'Minnesota', 'Timberwolves', 'Northwest'),
  team(1610612740, 'NOP', 'New Orleans', 'Pelicans', 'Southwest'),
  team(1610612752, 'NYK', 'New York', 'Knicks', 'Atlantic'),
  team(1610612760, 'OKC', 'Oklahoma City', 'Thunder', 'Northwest'),
  team(1610612753, 'ORL', 'Orlando', 'Magic', 'Southeast'),
  team(1610612755, 'PHI', 'Philadelphia', '76ers', 'Atlantic'),
  team(1610612756, 'PHX', 'Phoenix', 'Suns', 'Pacific'),
  team(1610612757, 'POR', 'Portland', 'Trail Blazers', 'Northwest'),
  team(1610612758, 'SAC', 'Sacramento', 'Kings', 'Pacific'),
  team(1610612759, 'SAS', 'San Antonio', 'Spurs', 'Southwest'),
  team(1610612761, 'TOR', 'Toronto', 'Raptors', 'Atlantic'),
  team(1610612762, 'UTA', 'Utah', 'Jazz', 'Northwest'),
  team(1610612764, 'WAS', 'Washington', 'Wizards', 'Southeast'),
];

const teamsById = new Map(TEAMS.map((each) => [each.id, each]));

export function teamById(id: number): Team | undefined {
  return teamsById.get(id);
}

export function fullTeamName({ city, name }: Team): string {
  return `${city} ${name}`;
}

/** One side of a game: one of the 30, or a guest such as a foreign club. */
export type Club = Pick<Team, 'id' | 'abbreviation' | 'name'>;

export function clubOf(game: Game, side: Side): Club {
  const id = game[`${side}TeamId`];
  const name = game[`${side}TeamName`] ?? 'Guest';
  const abbreviation = game[`${side}TeamCode`] ?? name.slice(0, 3).toUpperCase();
  return teamById(id) ?? { id, name, abbreviation };
}

/** Away first. */
export function getClubs(game: Game): Club[] {
  return [clubOf(game, 'away'), clubOf(game, 'home')];
}
