import sortBy from 'lodash/sortBy';
import { formatSeason, seasonOf } from '@league/gameId';
import type { Standing, Team } from '@league/model';
import type { StandingsReply } from '@league/replies';
import { CONFERENCE_OF_DIVISION, fullTeamName, teamById } from '@league/teams';
import { NO_FIGURE } from './stats';

export const GROUPINGS = ['Conference', 'Division'] as const;
export const COLUMNS = ['W', 'L', 'PCT', 'GB', 'STRK', 'L10'] as const;

export type Grouping = (typeof GROUPINGS)[number];

export interface StandingsRow {
  team: Team;
  rank: number;
  cells: Record<(typeof COLUMNS)[number], string>;
}

export interface StandingsTable {
  title: string;
  rows: StandingsRow[];
}

function formatWinShare({ wins, losses }: Standing): string {
  // Rounded as a whole number, because `toFixed` takes some exact halves down.
  const thousandths = wins && Math.round((1000 * wins) / (wins + losses));
  return (thousandths / 1000).toFixed(3).replace(/^0/, '');
}

/** Early on, a team can be behind the leader on percentage and ahead on games. */
function formatGamesBack(games: number): string {
  if (games === 0) return NO_FIGURE;
  return `${games < 0 ? '+' : ''}${Math.abs(games).toFixed(1)}`;
}

function rowOf(team: Team, standing: Standing, grouping: Grouping): StandingsRow {
  const inDivision = grouping === 'Division';
  return {
    team,
    rank: inDivision ? standing.divRank : standing.confRank,
    cells: {
      W: String(standing.wins),
      L: String(standing.losses),
      PCT: formatWinShare(standing),
      GB: formatGamesBack(inDivision ? standing.divGamesBack : standing.gamesBack),
      STRK: standing.streak || NO_FIGURE,
      L10: standing.last10,
    },
  };
}

export function standingsTables(
  standings: readonly Standing[],
  grouping: Grouping,
): StandingsTable[] {
  const rows = standings.flatMap((standing) => {
    const team = teamById(standing.teamId);
    return team ? rowOf(team, standing, grouping) : [];
  });
  const groups = grouping === 'Division' ? Object.keys(CONFERENCE_OF_DIVISION) : ['East', 'West'];
  return groups
    .map((group) => ({
      title: grouping === 'Division' ? group : `${group}ern Conference`,
      rows: sortBy(rows, 'rank').filter(({ team }) =>
        [team.conference, team.division].includes(group),
      ),
    }))
    .filter((table) => table.rows.length > 0);
}

/** A row in one sentence, for screen readers. */
export function describeRow({ team, rank, cells }: StandingsRow): string {
  const gap = cells.GB.startsWith('+')
    ? `${cells.GB.slice(1)} games ahead`
    : `${cells.GB} games back`;
  return [
    `${rank}. ${fullTeamName(team)}`,
    `won ${cells.W}, lost ${cells.L}, ${cells.PCT}`,
    cells.GB !== NO_FIGURE && gap,
    cells.STRK !== NO_FIGURE && `streak ${cells.STRK}`,
    `last ten ${cells.L10}`,
  ]
    .filter(Boolean)
    .join(', ');
}

function findStanding({ standings }: StandingsReply, teamId: number): Standing | undefined {
  return standings.find((standing) => standing.teamId === teamId);
}

/** As in `27-11 · 2nd in the East in 2026-27`. `currentSeason` may be later than that of `reply`. */
export function formatTeamStanding(
  reply: StandingsReply,
  team: Team,
  currentSeason?: string,
): string | undefined {
  const standing = findStanding(reply, team.id);
  if (!standing) return undefined;
  const { season } = reply;
  if (season && currentSeason && currentSeason > season) return `0-0 in ${currentSeason}`;

  const { wins, losses, confRank } = standing;
  const suffix = ['st', 'nd', 'rd'][confRank - 1] ?? 'th';
  const rank = `${confRank}${suffix} in the ${team.conference}`;
  const hasRank = wins + losses > 0 && !reply.isCovered;
  const summary = hasRank ? `${wins}-${losses} · ${rank}` : `${wins}-${losses}`;
  return season ? `${summary} in ${season}` : summary;
}

/** A team's record in the season of `gameId`, as in `27-11`, if `reply` determines it. */
export function formatRecord(
  reply: StandingsReply,
  teamId: number,
  gameId: number,
): string | undefined {
  const standing = findStanding(reply, teamId);
  const gameSeason = formatSeason(seasonOf(gameId));
  // Standings cached in device format 1 have no season.
  const { season = gameSeason } = reply;
  if (!standing || gameSeason < season) return undefined;
  // The standings are of the latest season with a result, so a later season has none yet.
  return gameSeason > season ? '0-0' : `${standing.wins}-${standing.losses}`;
}
