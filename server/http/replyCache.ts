import { Cache } from './cache';
import type { PackedReply } from './packedReply';

const MAX_SEGMENT_BYTES = 16 * 2 ** 20;
/** Added to each reply's size, which also bounds the number of small replies. */
const ENTRY_OVERHEAD_BYTES = 8 * 2 ** 10;

export function createReplyCache<T extends PackedReply = PackedReply>(): Cache<T> {
  return new Cache(MAX_SEGMENT_BYTES, ({ bytes }) => bytes + ENTRY_OVERHEAD_BYTES);
}
