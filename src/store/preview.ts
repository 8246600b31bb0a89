import { isNewer, previewReplySchema, type PreviewReply } from '@league/replies';
import type { Resource } from './replies';

const storedPreviewSchema = previewReplySchema.nullable();

/** What is known of a game before its tip: null if the server has no such game. */
export function getPreviewResource(id: number): Resource<PreviewReply | null> {
  return {
    key: `preview/${id}`,
    schema: storedPreviewSchema,
    isTransient: true,
    fetch: (api, { signal }) => api.getPreview(id, { signal }),
    merge: (cached, reply) => (cached && reply && !isNewer(reply, cached) ? cached : reply),
  };
}
