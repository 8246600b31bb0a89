import dayjs from 'dayjs';
import orderBy from 'lodash/orderBy';
import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import Papa from 'papaparse';
import { DAY, leagueDate } from '@league/calendar';
import { SIDES } from '@league/game';
import { formatSeason, seasonOf } from '@league/gameId';
import type { Player, Side } from '@league/model';
import { fullName } from '@league/names';
import type { BoxTeam, LeagueFile } from '../feed';
import { inventNews } from '../simulator/news';
import { drawResultLines, type ResultLine } from '../simulator/resultLines';
import type { Result } from '../simulator/results';
import { ROSTERS, type Injury, type Roster } from '../simulator/rosters';

export interface InjuryRow extends Pick<Player, 'firstName' | 'lastName'>, Injury {
  /** The team's code. */
  team: string;
}

/** The injuries were reported over this many days before the start. */
export const INJURY_REPORT_DAYS = 4;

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

function formatPlayerGame(result: Result, side: Side, line: ResultLine): object {
  const [away, home] = [result.away.team.abbreviation, result.home.team.abbreviation];
  const { team } = result[side];
  return {
    SEASON_YEAR: formatSeason(seasonOf(Number(result.gameId))),
    PLAYER_ID: line.athlete.id,
    PLAYER_NAME: fullName(line.athlete),
    TEAM_ID: team.id,
    TEAM_ABBREVIATION: team.abbreviation,
    GAME_ID: result.gameId,
    GAME_DATE: result.date,
    MATCHUP: side === 'home' ? `${home} vs. ${away}` : `${away} @ ${home}`,
    MIN: line.min,
    FGM: line.fgm,
    FGA: line.fga,
    FG3M: line.tpm,
    FG3A: line.tpa,
    FTM: line.ftm,
    FTA: line.fta,
    OREB: line.oreb,
    DREB: line.dreb,
    REB: line.oreb + line.dreb,
    AST: line.ast,
    TOV: line.tov,
    STL: line.stl,
    BLK: line.blk,
    PF: line.pf,
    PTS: line.pts,
    PLUS_MINUS: line.plusMinus,
  };
}

/** Draws the lines of `results`, and writes them with the column names of nba_api. */
export function createPlayerGamesFile(results: readonly Result[]): LeagueFile {
  const rows = results.flatMap((result) => {
    const lines = drawResultLines(result);
    return SIDES.flatMap((side) => lines[side].map((line) => formatPlayerGame(result, side, line)));
  });
  return csvFile('player_games', rows);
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

export function depthChartsFile(rosters: readonly Roster[] = ROSTERS): LeagueFile {
  const rows = rosters.flatMap(({ team, athletes }) =>
    athletes.map((athlete) => ({
      team: team.abbreviation,
      position: athlete.role,
      order: athlete.order,
      player: fullName(athlete),
    })),
  );
  return csvFile('depth_charts', rows);
}

/** In import order. The West has no depth charts, so that the server derives them. */
export function createSeasonFiles(results: readonly Result[]): LeagueFile[] {
  return [
    rostersFile(),
    depthChartsFile(ROSTERS.filter(({ team }) => team.conference === 'East')),
    resultsFile(results),
    createPlayerGamesFile(results),
  ];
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
  const days = range(INJURY_REPORT_DAYS, 0);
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
