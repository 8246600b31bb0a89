import { z } from 'zod';
import { SIDES } from '@league/game';

/** The body of `POST /orders`. */
export const orderSchema = z.object({
  id: z.int(),
  /** In the panel's display order, in which one game raises all five alert types. */
  control: z.enum(['tip', 'injury', 'milestone', 'close', 'end', 'postpone']),
  /** Whose player gets the milestone or the injury. */
  side: z.enum(SIDES),
});

export type Order = z.infer<typeof orderSchema>;
export type Control = Order['control'];

export const ONLY_BEFORE_THE_TIP: readonly Control[] = ['tip', 'postpone'];

/** A sentence on what an order did, or why it was refused. */
export interface OrderReply {
  message: string;
}
