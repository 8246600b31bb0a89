import chunk from 'lodash/chunk';
import zip from 'lodash/zip';
import { z } from 'zod';

/** The NOTIFY channel on which every import that changed something says what. */
export const CHANGES_CHANNEL = 'rimlight_changes';

const topicSchema = z.union([
  z.enum(['standings', 'updates', 'players', 'teams', 'averages', 'playoffs']),
  z.templateLiteral(['date:', z.string()]),
  z.templateLiteral(['team:', z.number()]),
]);

export const changeSchema = z.object({ gameIds: z.array(z.int()), topics: z.array(topicSchema) });

/**
 * What a reply is made from. A change to a game also changes its date and its two teams. `teams`
 * changes with any roster or depth chart.
 */
export type Topic = z.infer<typeof topicSchema>;
export type Change = z.infer<typeof changeSchema>;

export function dateTopic(date: string): Topic {
  return `date:${date}`;
}

export function teamTopic(teamId: number): Topic {
  return `team:${teamId}`;
}

// PostgreSQL refuses a payload of 8000 bytes; this many ids and topics take at most 5500.
const PER_PAYLOAD = 200;

/** A large change goes out as several notifications, which arrive together at the commit. */
export function payloadsOf({ gameIds, topics }: Change): string[] {
  return zip(chunk(gameIds, PER_PAYLOAD), chunk(topics, PER_PAYLOAD)).map(([ids, names]) =>
    JSON.stringify({ gameIds: ids ?? [], topics: names ?? [] } satisfies Change),
  );
}
