import compact from 'lodash/compact';
import type { Leader, LeaderStat } from '@league/season/model';
import { teamById } from '@league/teams';
import { formatCount, formatTenths } from './stats';

export const LEADER_TITLES: Record<LeaderStat, string> = {
  pts: 'Points',
  reb: 'Rebounds',
  ast: 'Assists',
  stl: 'Steals',
  blk: 'Blocks',
  tpm: 'Three-Pointers',
};

export interface RankedLeader extends Leader {
  stat: LeaderStat;
  rank: number;
}

/** `leaders` is highest first. Players with exactly the same value share a rank. */
export function rankLeaders(stat: LeaderStat, leaders: readonly Leader[]): RankedLeader[] {
  return leaders.map((leader) => {
    const rank = leaders.findIndex(({ value }) => value === leader.value) + 1;
    return { ...leader, stat, rank };
  });
}

/** A row in one sentence, for screen readers. */
export function describeLeader(leader: RankedLeader): string {
  const { rank, playerName, teamId, stat, value, gamesPlayed } = leader;
  const average = `${formatTenths(value)} ${LEADER_TITLES[stat].toLowerCase()} per game`;
  return compact([
    `${rank}. ${playerName}`,
    teamById(teamId)?.name,
    `${average} in ${formatCount(gamesPlayed, 'game')}`,
  ]).join(', ');
}
