import axios from 'axios';
import { controlUrl } from '@dev/addresses';
import type { Order, OrderReply } from '@dev/control/protocol';
import { SECOND } from '@league/calendar';

/** Returns the sentence to show, whatever became of the order. */
export function sendOrder(order: Order): Promise<string> {
  return axios
    .post<OrderReply>(`${controlUrl}/orders`, order, { timeout: 15 * SECOND, validateStatus: null })
    .then(
      ({ data }) => data.message,
      () => 'The dev league did not answer. Is npm run dev still running?',
    );
}
