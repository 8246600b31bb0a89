import axios from 'axios';
import { controlUrl } from '@dev/addresses';
import type { Order, OrderReply } from '@dev/control/protocol';
import { MINUTE, SECOND } from '@league/calendar';

/** Returns the sentence to show, also if the request is refused or fails. */
function postControl(path: string, body: object, timeout: number): Promise<string> {
  return axios.post<OrderReply>(controlUrl + path, body, { timeout, validateStatus: null }).then(
    ({ data }) => data.message,
    () => 'The dev league did not answer. Is npm run dev still running?',
  );
}

export function sendOrder(order: Order): Promise<string> {
  return postControl('/orders', order, 15 * SECOND);
}

/** Resolves once the whole season is imported. */
export function requestPlayoffs(): Promise<string> {
  return postControl('/playoffs', {}, 2 * MINUTE);
}
