import { promisify } from 'node:util';
import zlib from 'node:zlib';

export type Encoding = 'br' | 'gzip' | 'identity';

// Requests wait while a changed reply is compressed, and higher qualities are several times slower.
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 5 } };
const GZIP_OPTIONS = { level: zlib.constants.Z_BEST_COMPRESSION };

const compressBrotli = promisify(zlib.brotliCompress);
const compressGzip = promisify(zlib.gzip);

export async function compressBody(body: Buffer): Promise<{ br: Buffer; gzip: Buffer }> {
  const [br, gzip] = await Promise.all([
    compressBrotli(body, BROTLI_OPTIONS),
    compressGzip(body, GZIP_OPTIONS),
  ]);
  // Copied, because zlib returns views that retain its larger output buffers.
  return { br: Buffer.from(br), gzip: Buffer.from(gzip) };
}

/** Matches an Accept-Encoding header that lists `encoding` without `;q=0`. */
function createAcceptPattern(encoding: Encoding): RegExp {
  return new RegExp(String.raw`\b${encoding}\b(?!\s*;\s*q=0[.0]*\s*(?:,|$))`, 'i');
}

const ACCEPTS_BROTLI = createAcceptPattern('br');
const ACCEPTS_GZIP = createAcceptPattern('gzip');

export function selectEncoding(acceptEncoding = ''): Encoding {
  if (ACCEPTS_BROTLI.test(acceptEncoding)) return 'br';
  return ACCEPTS_GZIP.test(acceptEncoding) ? 'gzip' : 'identity';
}
