import { createHash } from 'node:crypto';
import type { OutgoingHttpHeaders } from 'node:http';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';

/** A phone or browser asks again every time. A CDN may answer for the server for one second. */
export const SHARED_BRIEFLY = 'public, max-age=0, s-maxage=1, must-revalidate';
export const ALWAYS_REVALIDATED = 'public, no-cache';

/** Any page may read a reply, and its date: the app measures age on this server's clock. */
const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'Date',
};

/** The headers of a reply that is not packed: an error, or the server's health. */
export const UNCACHED = { ...CORS_HEADERS, 'cache-control': 'no-store' };

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;

const compress = promisify(gzip);

interface Variant {
  status: number;
  headers: OutgoingHttpHeaders;
  body?: Buffer;
}

/** A reply with all its work done: serialised, compressed, tagged, and its headers listed. */
export interface PackedReply {
  etag: string;
  bytes: number;
  plain: Variant;
  gzipped: Variant;
  notModified: Variant;
}

export async function pack(
  content: object,
  cacheControl = SHARED_BRIEFLY,
  status = 200,
): Promise<PackedReply> {
  const json = Buffer.from(JSON.stringify(content));
  // Copied, because zlib's result is a view that keeps its whole working buffer alive.
  const gzipped = Buffer.from(await compress(json));
  const etag = `W/"${createHash('sha1').update(json).digest('base64url')}"`;
  const headers = { ...CORS_HEADERS, 'cache-control': cacheControl, etag, vary: 'accept-encoding' };

  function carrying(body: Buffer, encoding?: OutgoingHttpHeaders): Variant {
    const type = { 'content-type': 'application/json; charset=utf-8', ...encoding };
    return { status, headers: { ...headers, ...type, 'content-length': body.length }, body };
  }

  return {
    etag,
    bytes: json.length + gzipped.length,
    plain: carrying(json),
    gzipped: carrying(gzipped, { 'content-encoding': 'gzip' }),
    notModified: { status: 304, headers },
  };
}

function variantFor({ request }: FastifyReply, packed: PackedReply): Variant {
  const { 'if-none-match': held, 'accept-encoding': encodings = '' } = request.headers;
  if (held?.includes(packed.etag) && packed.plain.status === 200) return packed.notModified;
  return ACCEPTS_GZIP.test(encodings) ? packed.gzipped : packed.plain;
}

/** Nothing is left for Fastify to add, so the bytes go straight to Node. */
export function sendPacked(reply: FastifyReply, packed: PackedReply): void {
  const { status, headers, body } = variantFor(reply, packed);
  reply.hijack().raw.writeHead(status, headers).end(body);
}
