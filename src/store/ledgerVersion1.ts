import mapValues from 'lodash/mapValues';
import { z } from 'zod';
import { defineMigration } from './storedFormat';

// This file describes stored data, so it must not follow later changes to the ledger.

const TYPES = ['start', 'end', 'close', 'injury', 'milestone'] as const;

const alertSchema = z.object({
  id: z.string(),
  type: z.enum(TYPES),
  title: z.string(),
  body: z.string(),
  link: z.string(),
  at: z.number(),
  teamId: z.int().optional(),
  reminder: z.object({ date: z.iso.date(), dueAt: z.number() }).optional(),
  premature: z.boolean().optional(),
});

const pendingAlertSchema = alertSchema.extend({
  held: z.boolean(),
  game: z.unknown().optional(),
  update: z.unknown().optional(),
  generation: z.string().optional(),
});

const ledgerSchema = z.object({
  /** By alert type, `team:ID`, `player:ID` or `permission`, the time at which it was enabled. */
  since: z.record(z.string(), z.number()),
  pending: z.record(z.string(), pendingAlertSchema),
  sent: z.record(z.string(), alertSchema),
  dropped: z.record(z.string(), z.number()),
});

type StoredAlert = z.infer<typeof alertSchema>;
type StoredLedger = z.infer<typeof ledgerSchema>;

function getBodyWithoutScore({ id }: StoredAlert): string | undefined {
  if (id.startsWith('end:')) return 'Final · see the result';
  return id.startsWith('close:') ? 'Close game in the last minutes' : undefined;
}

function convertEvent(alert: StoredAlert): object {
  const { title, body, link, reminder, premature } = alert;
  if (!reminder) {
    return { kind: 'text', title, body, link, bodyWithoutScore: getBodyWithoutScore(alert) };
  }
  const [awayName, ...homeNameParts] = title.split(' at ');
  return {
    kind: 'reminder',
    gameId: Number(link.replace('/game/', '')),
    awayName,
    homeName: homeNameParts.join(' at '),
    date: reminder.date,
    expectedEndAt: reminder.dueAt,
    actualStatus: premature ? 'Live' : undefined,
  };
}

function convertAlert(alert: StoredAlert): object {
  const { id, type, at, teamId } = alert;
  return { id, type, at, teamId, event: convertEvent(alert) };
}

function convertSubscriptions(since: StoredLedger['since']): object {
  const subscriptions: Record<string, object> = {};
  for (const type of TYPES) {
    const enabledAt = since[type];
    if (enabledAt === undefined) continue;
    for (const [key, followedAt] of Object.entries(since)) {
      if (key.startsWith('team:') || (key.startsWith('player:') && type === 'milestone')) {
        subscriptions[`${type}:${key}`] = { startedAt: Math.max(enabledAt, followedAt) };
      }
    }
  }
  return subscriptions;
}

function convertLedger({ since, pending, sent, dropped }: StoredLedger): object {
  const scheduledAlerts = since.permission === undefined ? {} : pending;
  const listCopies = (field: 'game' | 'update'): object[] =>
    Object.values(pending)
      .filter((alert) => alert[field] !== undefined)
      .map((alert) => ({ data: alert[field], generation: alert.generation }));

  return {
    subscriptions: convertSubscriptions(since),
    permittedAt: since.permission,
    pending: mapValues(pending, (alert) => ({ ...convertAlert(alert), isHeld: alert.held })),
    notifications: mapValues(scheduledAlerts, ({ id, at }) => ({
      id,
      at,
      alertIds: [id],
      // Differs from the planned checksum, so that the notification is scheduled again.
      checksum: 0,
      status: 'scheduled',
    })),
    history: mapValues(sent, (alert) => ({
      ...convertAlert(alert),
      outcome: 'arrived',
      isRead: true,
    })),
    dropped,
    copies: { games: listCopies('game'), injuries: listCopies('update') },
  };
}

export const ledgerMigrationFromVersion1 = defineMigration(ledgerSchema, convertLedger);
