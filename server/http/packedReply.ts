import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';

/** A phone or browser asks again every time. A CDN may answer for the server for one second. */
export const SHARED_BRIEFLY = 'public, max-age=0, s-maxage=1, must-revalidate';
export const ALWAYS_REVALIDATED = 'public, no-cache';

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;

const compress = promisify(gzip);

/** A reply with all its work done: serialised, compressed and tagged. */
export interface PackedReply {
  status: number;
  cacheControl: string;
  etag: string;
  plain: Buffer;
  gzipped: Buffer;
}

export async function pack(
  body: object,
  cacheControl = SHARED_BRIEFLY,
  status = 200,
): Promise<PackedReply> {
  const plain = Buffer.from(JSON.stringify(body));
  const etag = `W/"${createHash('sha1').update(plain).digest('base64url')}"`;
  // Copied, because zlib's result is a view that keeps its whole working buffer alive.
  const gzipped = Buffer.from(await compress(plain));
  return { status, cacheControl, etag, plain, gzipped };
}

export function sendPacked(reply: FastifyReply, packed: PackedReply): void {
  const { status, cacheControl, etag, plain, gzipped } = packed;
  const { 'if-none-match': held, 'accept-encoding': encodings = '' } = reply.request.headers;
  reply.headers({ 'cache-control': cacheControl, etag, vary: 'accept-encoding' });

  if (status === 200 && held?.includes(etag)) {
    reply.code(304).send();
    return;
  }
  reply.code(status).type('application/json; charset=utf-8');
  if (ACCEPTS_GZIP.test(encodings)) reply.header('content-encoding', 'gzip').send(gzipped);
  else reply.send(plain);
}
