import dayjs from 'dayjs';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import Papa from 'papaparse';
import { DAY, leagueDate } from '@league/calendar';
import type { Player } from '@league/model';
import { fullName } from '@league/names';
import type { BoxTeam, LeagueFile } from '../feed';
import { inventNews } from '../simulator/news';
import type { Result } from '../simulator/results';
import { ROSTERS, type Injury } from '../simulator/rosters';

export interface InjuryRow extends Pick<Player, 'firstName' | 'lastName'>, Injury {
  /** The team's code. */
  team: string;
}

const ATHLETES = ROSTERS.flatMap(({ team, athletes }) =>
  athletes.map((athlete) => ({ ...athlete, team: team.abbreviation })),
);

export const SIMULATED_INJURIES: readonly InjuryRow[] = ATHLETES.flatMap(
  ({ team, firstName, lastName, injury }) =>
    injury ? { team, firstName, lastName, ...injury } : [],
);

function csvFile(name: string, rows: object[]): LeagueFile {
  return { name: `${name}.csv`, text: `${Papa.unparse(rows, { newline: '\n' })}\n` };
}

export function resultsFile(results: readonly Result[]): LeagueFile {
  const rows = results.map(({ gameId, date, away, home, awayScore, homeScore }) => ({
    game_id: gameId,
    date,
    away: away.team.abbreviation,
    home: home.team.abbreviation,
    away_score: awayScore,
    home_score: homeScore,
  }));
  return csvFile('results', rows);
}

export function rostersFile(): LeagueFile {
  const rows = ATHLETES.map((athlete) => ({
    team: athlete.team,
    player_id: athlete.id,
    first_name: athlete.firstName,
    last_name: athlete.lastName,
    jersey: athlete.jersey,
    position: athlete.position,
    // Within reach on a rare night.
    high_pts: Math.round(14 + athlete.usage * 22),
    high_reb: Math.round(7 + athlete.rebounding * 5),
    high_ast: Math.round(6 + athlete.passing * 3),
  }));
  return csvFile('rosters', rows);
}

/** Rosters as box scores list them, so that players can be tracked before their game tips. */
export function recordedRostersFile(teams: readonly BoxTeam[]): LeagueFile {
  const listed = teams.flatMap(({ teamTricode, players }) =>
    players.map((player) => ({ teamTricode, player })),
  );
  // On the day of a trade both teams may list a player.
  const once = uniqBy(orderBy(listed, 'player.played', 'desc'), 'player.personId');
  const rows = once.map(({ teamTricode, player }) => ({
    team: teamTricode,
    player_id: player.personId,
    first_name: player.firstName,
    last_name: player.familyName,
    jersey: player.jerseyNum,
    position: player.position,
  }));
  return csvFile('rosters', rows);
}

export function depthChartsFile(): LeagueFile {
  const rows = ATHLETES.map((athlete) => ({
    team: athlete.team,
    position: athlete.role,
    order: athlete.order,
    player: fullName(athlete),
  }));
  return csvFile('depth_charts', rows);
}

/** The whole report of each team that it names, for the league date of an instant. */
export function injuryReportFile(
  instant: number,
  injuries: readonly InjuryRow[] = SIMULATED_INJURIES,
): LeagueFile {
  const rows = injuries.map(({ team, firstName, lastName, severity, ailment }) => ({
    'Game Date': dayjs(leagueDate(instant)).format('MM/DD/YYYY'),
    Team: team,
    'Player Name': `${lastName}, ${firstName}`,
    'Current Status': severity,
    Reason: `Injury/Illness - ${ailment}`,
  }));
  return csvFile(`injuries_${instant}`, rows);
}

/** The simulated injuries, as the teams reported them over the last few days. */
export function recentInjuryFiles(now: number): LeagueFile[] {
  const days = [4, 3, 2, 1];
  const codes = ROSTERS.map(({ team }) => team.abbreviation);
  return days.map((daysAgo, turn) =>
    injuryReportFile(
      now - daysAgo * DAY,
      SIMULATED_INJURIES.filter(({ team }) => codes.indexOf(team) % days.length === turn),
    ),
  );
}

export function newsFile(now: number): LeagueFile {
  const rows = inventNews(now).map(({ type, team, player, headline, body, publishedAt }) => ({
    type,
    team: team.abbreviation,
    player: fullName(player),
    headline,
    body,
    published_at: new Date(publishedAt).toISOString(),
  }));
  return csvFile('news', rows);
}
