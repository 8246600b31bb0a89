import { z } from 'zod';
import { ALERT_TYPES } from '@/services/PushGateway';
import { gameSchema, updateSchema } from '@league/model';
import { alertEventSchema } from './alertEvent';
import { ledgerMigrationFromVersion1 } from './ledgerVersion1';
import { savedStore } from './savedStore';

// Instants here are epoch milliseconds on the device's clock.

const alertSchema = z.object({
  id: z.string(),
  type: z.enum(ALERT_TYPES),
  event: alertEventSchema,
  /** The time of delivery. */
  at: z.number(),
  /** The team whose crest it shows. */
  teamId: z.int().optional(),
});

const pendingAlertSchema = alertSchema.extend({
  /** Already due, and waiting for quiet hours to end. */
  isHeld: z.boolean(),
});

const pastAlertSchema = alertSchema.extend({
  /**
   * - `arrived`: the gateway or a banner showed it.
   * - `unconfirmed`: it may have been shown, so it is not sent again.
   * - `suppressed`: it had no banner, because the screen that it links to was open.
   * - `missed`: it is only listed.
   */
  outcome: z.enum(['arrived', 'unconfirmed', 'suppressed', 'missed']),
  isRead: z.boolean(),
});

const notificationRecordSchema = z.object({
  id: z.string(),
  at: z.number(),
  /** More than one for a summary. */
  alertIds: z.array(z.string()),
  /** Covers everything passed to `PushGateway.schedule`. */
  checksum: z.int(),
  /** `unknown` while a gateway call is in progress, and after a kill during one. */
  status: z.enum(['scheduled', 'rejected', 'unknown']),
});

const subscriptionSchema = z.object({ startedAt: z.number(), endedAt: z.number().optional() });

const generation = z.string().optional();

const ledgerSchema = z.object({
  subscriptions: z.record(z.string(), subscriptionSchema),
  /** Absent without notification permission. */
  permittedAt: z.number().optional(),
  pending: z.record(z.string(), pendingAlertSchema),
  /** What the gateway has been given for the `pending` alerts. */
  notifications: z.record(z.string(), notificationRecordSchema),
  history: z.record(z.string(), pastAlertSchema),
  /** By alert id, the time at which an alert was discarded permanently. */
  dropped: z.record(z.string(), z.number()),
  /** The data that `pending` was planned from, so that it can be planned again with no cache. */
  copies: z.object({
    games: z.array(z.object({ data: gameSchema, generation })).catch([]),
    injuries: z.array(z.object({ data: updateSchema, generation })).catch([]),
  }),
});

export type LedgerAlert = z.infer<typeof alertSchema>;
export type PendingAlert = z.infer<typeof pendingAlertSchema>;
export type PastAlert = z.infer<typeof pastAlertSchema>;
export type NotificationRecord = z.infer<typeof notificationRecordSchema>;
export type Ledger = z.infer<typeof ledgerSchema>;

export const useLedger = savedStore<Ledger>({
  name: 'ledger',
  version: 2,
  migrations: { 1: ledgerMigrationFromVersion1 },
  schema: ledgerSchema,
  initial: {
    subscriptions: {},
    pending: {},
    notifications: {},
    history: {},
    dropped: {},
    copies: { games: [], injuries: [] },
  },
});
