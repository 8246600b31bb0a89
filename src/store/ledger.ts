import { z } from 'zod';
import { ALERT_TYPES } from '@/services/PushGateway';
import { gameSchema, updateSchema } from '@league/model';
import { savedStore } from './savedStore';

// Instants here are epoch milliseconds on the device's clock.

const entrySchema = z.object({
  id: z.string(),
  type: z.enum(ALERT_TYPES),
  title: z.string(),
  body: z.string(),
  link: z.union([
    z.templateLiteral(['/game/', z.int()]),
    z.templateLiteral(['/update/', z.string()]),
    z.literal('/alerts'),
  ]),
  sound: z.boolean(),
  at: z.number(),
  /** Whose crest it shows. */
  teamId: z.int().optional(),
  /** Set while an end alert is only a guess that the game of this league date will be over. */
  reminder: z.object({ date: z.iso.date(), dueAt: z.number() }).optional(),
});

const pendingSchema = entrySchema.extend({
  /** Already due, and waiting for quiet hours to end. */
  held: z.boolean(),
  /** What it was planned from, so that it can be moved and reworded with no league data. */
  game: gameSchema.optional().catch(undefined),
  update: updateSchema.optional().catch(undefined),
  /** The server generation that `game` or `update` came from. */
  generation: z.string().optional(),
});

const sentSchema = entrySchema.extend({
  /** A reminder whose game was then seen still in play. */
  premature: z.boolean().optional(),
});

const ledgerSchema = z.object({
  /** When the fan began to want each topic that they want now. */
  since: z.record(z.string(), z.number()),
  pending: z.record(z.string(), pendingSchema),
  sent: z.record(z.string(), sentSchema),
  /** When each alert that was spent without being sent was given up. */
  dropped: z.record(z.string(), z.number()),
});

export type LedgerEntry = z.infer<typeof entrySchema>;
export type PendingAlert = z.infer<typeof pendingSchema>;
export type SentAlert = z.infer<typeof sentSchema>;
export type Ledger = z.infer<typeof ledgerSchema>;

export const EMPTY_LEDGER: Ledger = { since: {}, pending: {}, sent: {}, dropped: {} };

export const useLedger = savedStore<Ledger>({
  name: 'ledger',
  version: 1,
  schema: ledgerSchema,
  initial: EMPTY_LEDGER,
});
