import { isNewer, type Reply } from '@league/replies';
import { STREAM_TOPICS, type StreamTopic, type TopicTimes } from '@league/stream/messages';
import { getListedAt } from '../games';
import { findOpenIds, findQuery } from '../query/client';
import { invalidateResource } from '../query/invalidation';
import { getEntry, useReplies, type Resource } from '../replies';
import { playersResource, standingsResource, teamResource, updatesResource } from '../resources';
import { getCachedGames, scoreboard } from '../scoreboard';

interface TopicMember {
  resource: Resource;
  /** The time up to which the cached data includes every change. */
  getUpdatedAt(): string | undefined;
}

function toMember(resource: Resource<Reply>): TopicMember {
  return { resource, getUpdatedAt: () => getEntry(resource).data?.updatedAt };
}

function getMembers(topic: StreamTopic): TopicMember[] {
  const teams = findOpenIds('team').map((id) => toMember(teamResource(id)));
  return {
    games: [{ resource: scoreboard, getUpdatedAt: () => getListedAt(getCachedGames()) }, ...teams],
    standings: [toMember(standingsResource)],
    updates: [toMember(updatesResource)],
    players: [toMember(playersResource)],
    teams,
  }[topic];
}

function isLater(time: string | undefined, other: string | undefined): boolean {
  if (time === undefined) return false;
  return other === undefined || isNewer({ updatedAt: time }, { updatedAt: other });
}

function isCurrent(topic: StreamTopic, member: TopicMember): boolean {
  return !isLater(useReplies.getState().topicTimes[topic], member.getUpdatedAt());
}

/** Returns the topics whose time in `times` had not been announced before. */
export function recordTopicTimes(times: TopicTimes): StreamTopic[] {
  const topicTimes = { ...useReplies.getState().topicTimes };
  const changedTopics = STREAM_TOPICS.filter((topic) => isLater(times[topic], topicTimes[topic]));
  for (const topic of changedTopics) topicTimes[topic] = times[topic];
  if (changedTopics.length > 0) useReplies.setState({ topicTimes });
  return changedTopics;
}

/** Marks the data that is older than the topic's time as stale, and requests nothing. */
export function markTopicStale(topic: StreamTopic): void {
  for (const member of getMembers(topic)) {
    if (!isCurrent(topic, member)) findQuery(member.resource)?.invalidate();
  }
}

export function invalidateTopic(topic: StreamTopic): void {
  for (const member of getMembers(topic)) {
    void invalidateResource(member.resource, { unless: () => isCurrent(topic, member) });
  }
}
