import { isNewer, previewReplySchema, type PreviewReply } from '@league/replies';
import { isRemoved } from './games';
import { FALLBACK_INTERVAL } from './polling';
import { isStreamLive, mergeReply, type Resource } from './replies';
import { getCachedGames, getPreviewKey, scoreboard } from './scoreboard';

/** `game` events are not numbered, so only a poll reveals a missed one. */
export const STREAMED_POLL_INTERVAL = 2 * FALLBACK_INTERVAL;

const storedPreviewSchema = previewReplySchema.nullable();

function mergePreview(
  cached: PreviewReply | null | undefined,
  reply: PreviewReply | null,
): PreviewReply | null {
  if (!reply || isRemoved(getCachedGames(), reply.game)) return null;
  return cached && !isNewer(reply, cached) ? cached : reply;
}

function mergeIntoScoreboard(preview: PreviewReply | null): void {
  if (preview) mergeReply(scoreboard, { updatedAt: preview.updatedAt, games: [preview.game] });
}

/** What is known of a game before its tip: null if the server has no such game. */
export function getPreviewResource(id: number): Resource<PreviewReply | null> {
  return {
    key: getPreviewKey(id),
    schema: storedPreviewSchema,
    isTransient: true,
    fetch: (api, { signal }) => api.getPreview(id, { signal }),
    merge: mergePreview,
    onData: mergeIntoScoreboard,
    usesGame: (game) => game.id === id,
    selectPollInterval: (state) =>
      isStreamLive(state) ? STREAMED_POLL_INTERVAL : FALLBACK_INTERVAL,
  };
}
