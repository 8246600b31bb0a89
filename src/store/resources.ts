import { z } from 'zod';
import type { TeamDetail } from '@/services/LeagueApi';
import { involvesAny } from '@league/game';
import {
  isNewer,
  leadersReplySchema,
  playerReplySchema,
  playersReplySchema,
  playoffsReplySchema,
  standingsReplySchema,
  teamReplySchema,
  updatesReplySchema,
  type LeadersReply,
  type PlayerReply,
  type PlayoffsReply,
  type Reply,
  type StandingsReply,
} from '@league/replies';
import type { StreamTopic } from '@league/stream/messages';
import { FALLBACK_INTERVAL } from './polling';
import { getEntry, isStreamLive, mergeReply, type Replies, type Resource } from './replies';
import { scoreboard } from './scoreboard';

const teamDetailSchema = teamReplySchema.extend({ partial: z.boolean().optional() });
const storedPlayerSchema = playerReplySchema.nullable();

function pickNewer<T extends Reply>(cached: T | undefined, reply: T): T {
  return cached && !isNewer(reply, cached) ? cached : reply;
}

/** A route whose `updatedAt` is never earlier than the time of `topic`. */
function defineTopicResource<T extends Reply>(
  topic: StreamTopic,
  schema: z.ZodType<T>,
  fetch: Resource<T>['fetch'],
  key: string = topic,
): Resource<T> {
  const resource: Resource<T> = {
    key,
    schema,
    fetch,
    merge: pickNewer,
    selectPollInterval(state) {
      const { data } = getEntry(resource, state);
      const updatedAt = state.topicTimes[topic];
      // A CDN or a lagging server process can answer a refetch with the previous version.
      const isBehind = data && updatedAt && isNewer({ updatedAt }, data);
      return isBehind || !isStreamLive(state) ? FALLBACK_INTERVAL : undefined;
    },
  };
  return resource;
}

export const standingsResource = defineTopicResource<StandingsReply>(
  'standings',
  standingsReplySchema,
  (api, { signal }) => api.getStandings({ signal }),
);

export const updatesResource = defineTopicResource(
  'updates',
  updatesReplySchema,
  (api, { signal }) => api.getUpdates({ signal }),
);

export const playersResource = defineTopicResource(
  'players',
  playersReplySchema,
  (api, { signal }) => api.getPlayers({ signal }),
);

export const leadersResource = defineTopicResource<LeadersReply>(
  'averages',
  leadersReplySchema,
  (api, { signal }) => api.getLeaders({ signal }),
  'leaders',
);

export const playoffsResource = defineTopicResource<PlayoffsReply>(
  'playoffs',
  playoffsReplySchema,
  (api, { signal }) => api.getPlayoffs({ signal }),
);

function selectFallbackInterval(state: Replies): number | undefined {
  return isStreamLive(state) ? undefined : FALLBACK_INTERVAL;
}

export function teamResource(id: number): Resource<TeamDetail> {
  return {
    key: `team/${id}`,
    schema: teamDetailSchema,
    isTransient: true,
    fetch: (api, { signal }) => api.getTeam(id, { signal }),
    merge: pickNewer,
    onData: (team) => mergeReply(scoreboard, { ...team, teamId: id }),
    usesGame: (game) => involvesAny(game, [id]),
    selectPollInterval: selectFallbackInterval,
  };
}

/** Its data is null if the server has no such player. */
export function getPlayerResource(id: number): Resource<PlayerReply | null> {
  return {
    key: `player/${id}`,
    schema: storedPlayerSchema,
    isTransient: true,
    fetch: (api, { signal }) => api.getPlayer(id, { signal }),
    merge: (cached, reply) => reply && pickNewer(cached ?? undefined, reply),
    selectPollInterval: selectFallbackInterval,
  };
}
