import { createHash } from 'node:crypto';
import type { IncomingMessage, OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { compressBody, selectEncoding, type Encoding } from './encodings';

/** A phone or browser asks again every time. A CDN may answer for the server for one second. */
export const SHARED_BRIEFLY = 'public, max-age=0, s-maxage=1, must-revalidate';
export const ALWAYS_REVALIDATED = 'public, no-cache';

/** Any page may read a reply, and its date: the app measures age on this server's clock. */
export const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'Date',
};

const NO_STORE = { 'cache-control': 'no-store' };

/** The headers of an error, /health or /status. */
export const UNCACHED = { ...CORS_HEADERS, ...NO_STORE };

interface Variant {
  status: number;
  headers: OutgoingHttpHeaders;
  body?: Buffer;
}

/** A reply with all its work done: serialised, compressed, tagged, and its headers listed. */
export interface PackedReply extends Record<Encoding, Variant> {
  etag: string;
  bytes: number;
  notModified: Variant;
}

export async function packReply(
  content: object,
  cacheControl = SHARED_BRIEFLY,
  status = 200,
): Promise<PackedReply> {
  const json = Buffer.from(JSON.stringify(content));
  const { br, gzip } = await compressBody(json);
  const etag = `W/"${createHash('sha1').update(json).digest('base64url')}"`;
  const headers = { ...CORS_HEADERS, 'cache-control': cacheControl, etag, vary: 'accept-encoding' };

  function createVariant(body: Buffer, encoding?: OutgoingHttpHeaders): Variant {
    const type = { 'content-type': 'application/json; charset=utf-8', ...encoding };
    return { status, headers: { ...headers, ...type, 'content-length': body.length }, body };
  }

  return {
    etag,
    bytes: json.length + gzip.length + br.length,
    identity: createVariant(json),
    gzip: createVariant(gzip, { 'content-encoding': 'gzip' }),
    br: createVariant(br, { 'content-encoding': 'br' }),
    notModified: { status: 304, headers },
  };
}

export function packNotFound(message: string, generation?: string): Promise<PackedReply> {
  return packReply({ generation, message }, ALWAYS_REVALIDATED, 404);
}

/** The answer to a poll from a client that is up to date. */
export const UNCHANGED = 'unchanged';

export type RouteReply = PackedReply | typeof UNCHANGED;

function selectVariant(request: IncomingMessage, packed: PackedReply): Variant {
  const { 'if-none-match': ifNoneMatch, 'accept-encoding': acceptEncoding } = request.headers;
  if (ifNoneMatch?.includes(packed.etag) && packed.identity.status === 200)
    return packed.notModified;
  return packed[selectEncoding(acceptEncoding)];
}

/** Headers are all that a poll costs, so a 204 has only those that its client needs. */
function sendNoContent(response: ServerResponse): void {
  // An HTTP/1.1 connection stays open without it. Node then omits `Keep-Alive` as well.
  response.removeHeader('connection');
  response.writeHead(204, response.req.headers.origin ? UNCACHED : NO_STORE).end();
}

export function sendPacked(response: ServerResponse, packed: RouteReply): void {
  if (packed === UNCHANGED) return sendNoContent(response);
  const { status, headers, body } = selectVariant(response.req, packed);
  response.writeHead(status, headers).end(body);
}
