import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import type { Game } from '@league/model';
import { TEAMS } from '@league/teams';
import type { Database } from '@server/db/schema';
import { anyOf } from '@server/db/write/statements';
import { leagueInstant } from '@server/feed/dates';

const TEAM_IDS = TEAMS.map(({ id }) => id);
const USUAL_TIP_TIME = '19:00';

/** A roster or a box score had the player on `teamId` at `seenAt`. */
export interface TeamMembership {
  teamId: number;
  seenAt: number;
}

// Memoized, because a time zone conversion is slow and a season's lines share few dates.
const getUsualTipTime = memoize((date: string) => leagueInstant(date, USUAL_TIP_TIME));

export function estimateTipTime({ date, tipTime }: Pick<Game, 'date' | 'tipTime'>): number {
  return tipTime ? Date.parse(tipTime) : getUsualTipTime(date);
}

/** Returns each player's memberships of the 30 teams, oldest first, by player id. */
export async function loadTeamHistories(
  db: Database,
  playerIds: number[],
): Promise<Partial<Record<number, TeamMembership[]>>> {
  if (playerIds.length === 0) return {};
  const entries = await db
    .selectFrom('rosterEntries')
    .select(['id as playerId', 'teamId', 'fileTime'])
    .where('id', '=', anyOf(playerIds))
    .execute();
  const lines = await db
    .selectFrom('lines')
    .innerJoin('games', 'games.id', 'gameId')
    .select(['playerId', 'teamId', 'date', 'tipTime'])
    .where('playerId', '=', anyOf(playerIds))
    .where('teamId', '=', anyOf(TEAM_IDS))
    .execute();
  const memberships = [
    ...entries.map((entry) => ({ ...entry, seenAt: Date.parse(entry.fileTime) })),
    ...lines.map((line) => ({ ...line, seenAt: estimateTipTime(line) })),
  ];
  return groupBy(sortBy(memberships, 'seenAt', 'teamId'), 'playerId');
}
