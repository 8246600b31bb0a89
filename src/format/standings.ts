import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { formatSeason, seasonOf } from '@league/gameId';
import type { Conference, Standing, Team } from '@league/model';
import type { StandingsReply } from '@league/replies';
import { getCutoff, type Cutoff } from '@league/standings/cutoffs';
import { CONFERENCE_OF_DIVISION, fullTeamName, teamById } from '@league/teams';
import { NO_FIGURE } from './stats';

export const GROUPINGS = ['Conference', 'Division'] as const;
export const COLUMNS = ['W', 'L', 'PCT', 'GB', 'STRK', 'L10'] as const;

export type Grouping = (typeof GROUPINGS)[number];

export interface StandingsRow {
  team: Team;
  rank: number;
  /** The line to draw under the row. */
  cutoff: Cutoff | undefined;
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

function buildRow(
  team: Team,
  standing: Standing,
  grouping: Grouping,
  season?: string,
): StandingsRow {
  const inDivision = grouping === 'Division';
  return {
    team,
    rank: inDivision ? standing.divRank : standing.confRank,
    cutoff: inDivision ? undefined : getCutoff(standing.confRank, season),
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

export function formatConference(conference: Conference): string {
  return `${conference}ern Conference`;
}

/** The conference with more of `favouriteIds` is first or, if equal, that of the first favourite. */
export function orderConferences(favouriteIds: readonly number[]): Conference[] {
  const favouriteConferences = favouriteIds.flatMap((id) => teamById(id)?.conference ?? []);
  const favouriteCounts = countBy(favouriteConferences);
  return sortBy(
    union<Conference>(favouriteConferences, ['East', 'West']),
    (conference) => -(favouriteCounts[conference] ?? 0),
  );
}

export function buildStandingsTables(
  { standings, season }: Pick<StandingsReply, 'standings' | 'season'>,
  grouping: Grouping,
  conferences: readonly Conference[],
): StandingsTable[] {
  const unsortedRows = standings.flatMap((standing) => {
    const team = teamById(standing.teamId);
    return team ? buildRow(team, standing, grouping, season) : [];
  });
  const tables = conferences.flatMap((conference) => {
    const rows = sortBy(unsortedRows, 'rank').filter(({ team }) => team.conference === conference);
    if (grouping === 'Conference') return { title: formatConference(conference), rows };
    return Object.keys(CONFERENCE_OF_DIVISION).map((division) => ({
      title: division,
      rows: rows.filter(({ team }) => team.division === division),
    }));
  });
  return tables.filter(({ rows }) => rows.length > 0);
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
