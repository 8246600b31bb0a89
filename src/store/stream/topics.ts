import { isNewer, type Reply } from '@league/replies';
import { STREAM_TOPICS, type StreamTopic, type TopicTimes } from '@league/stream/messages';
import { getListedAt } from '../games';
import { findOpenIds, findQuery } from '../query/client';
import { invalidateResource } from '../query/invalidation';
import { getEntry, useReplies, type Resource } from '../replies';
import {
  getPlayerResource,
  leadersResource,
  playersResource,
  playoffsResource,
  standingsResource,
  teamResource,
  updatesResource,
} from '../resources';
import { getCachedGames, scoreboard } from '../scoreboard';

export interface TopicChange {
  topic: StreamTopic;
  time: string;
}

interface TopicMember {
  resource: Resource;
  /** The time up to which the cached data includes every change. */
  getUpdatedAt(): string | undefined;
}

function toMember(resource: Resource<Reply | null>): TopicMember {
  return { resource, getUpdatedAt: () => getEntry(resource).data?.updatedAt };
}

function getMembers(topic: StreamTopic): TopicMember[] {
  const teams = findOpenIds('team').map((id) => toMember(teamResource(id)));
  const players = findOpenIds('player').map((id) => toMember(getPlayerResource(id)));
  const leaders = toMember(leadersResource);
  return {
    games: [{ resource: scoreboard, getUpdatedAt: () => getListedAt(getCachedGames()) }, ...teams],
    standings: [toMember(standingsResource), leaders],
    updates: [toMember(updatesResource)],
    players: [toMember(playersResource), leaders, ...players],
    teams,
    averages: [leaders, ...players, ...teams],
    playoffs: [toMember(playoffsResource)],
  }[topic];
}

function isLater(time: string, other: string | undefined): boolean {
  return other === undefined || isNewer({ updatedAt: time }, { updatedAt: other });
}

/** Returns the changes in `times` that had not been announced before. */
export function recordTopicTimes(times: TopicTimes): TopicChange[] {
  const topicTimes = { ...useReplies.getState().topicTimes };
  const changes = STREAM_TOPICS.flatMap((topic) => {
    const time = times[topic];
    return time && isLater(time, topicTimes[topic]) ? [{ topic, time }] : [];
  });
  for (const { topic, time } of changes) topicTimes[topic] = time;
  if (changes.length > 0) useReplies.setState({ topicTimes });
  return changes;
}

/** Marks the topic's data as stale if it is older than `time`, and requests nothing. */
export function markTopicStale({ topic, time }: TopicChange): void {
  for (const { resource, getUpdatedAt } of getMembers(topic)) {
    if (isLater(time, getUpdatedAt())) findQuery(resource)?.invalidate();
  }
}

export function invalidateTopic({ topic, time }: TopicChange): void {
  for (const { resource, getUpdatedAt } of getMembers(topic)) {
    void invalidateResource(resource, { unless: () => !isLater(time, getUpdatedAt()) });
  }
}
