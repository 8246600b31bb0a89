import { z } from 'zod';
import type { TeamDetail } from '@/services/LeagueApi';
import {
  isNewer,
  playersReplySchema,
  standingsReplySchema,
  teamReplySchema,
  updatesReplySchema,
  type PlayersReply,
  type Reply,
  type StandingsReply,
  type UpdatesReply,
} from '@league/replies';
import { deliver, type Resource } from './replies';
import { scoreboard } from './scoreboard';

export function newerOf<T extends Reply>(held: T | null | undefined, reply: T): T {
  return held && !isNewer(reply, held) ? held : reply;
}

export const standingsResource: Resource<StandingsReply> = {
  key: 'standings',
  schema: standingsReplySchema,
  fetch: (api) => api.getStandings(),
  merge: newerOf,
};

export const updatesResource: Resource<UpdatesReply> = {
  key: 'updates',
  schema: updatesReplySchema,
  fetch: (api) => api.getUpdates(),
  merge: newerOf,
};

export const playersResource: Resource<PlayersReply> = {
  key: 'players',
  schema: playersReplySchema,
  fetch: (api) => api.getPlayers(),
  merge: newerOf,
};

/** Null for a team that the server does not know. */
export function teamResource(id: number): Resource<TeamDetail | null> {
  return {
    key: `team/${id}`,
    schema: teamReplySchema.extend({ partial: z.boolean().optional() }).nullable(),
    fetch: (api) => api.getTeam(id),
    merge: (held, reply) => reply && newerOf(held, reply),
    onData: (reply) => reply && deliver(scoreboard, { ...reply, teamId: id }),
  };
}
