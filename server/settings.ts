import pickBy from 'lodash/pickBy';
import { z } from 'zod';
import { wholeNumber } from './wholeNumber';

export interface Settings {
  host: string;
  port: number;
  /** Requests a minute from one address. */
  rateLimit: number;
  /** Concurrent stream connections from one address. */
  streamLimit: number;
  /** Whose `X-Forwarded-For` to believe: nobody's, the nearest proxy's, or these addresses'. */
  trustProxy: boolean | string[];
}

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const proxyAddresses = z
  .string()
  .transform((list) => list.trim().split(/[\s,]+/))
  .pipe(z.array(proxyAddress));

const environmentSchema = z.object({
  HOST: z.string().trim().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(4000),
  RATE_LIMIT: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(6000),
  // A mobile carrier's NAT can put hundreds of phones behind one IPv4 address.
  STREAM_LIMIT: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(1000),
  TRUST_PROXY: z
    .union(
      [z.stringbool(), proxyAddresses],
      "must be true, false, or the proxies' addresses or ranges, separated by commas",
    )
    .default(false),
});

/** An empty variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const { data, error } = environmentSchema.safeParse(pickBy(environment));
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join(' '),
    );
  }
  return {
    host: data.HOST,
    port: data.PORT,
    rateLimit: data.RATE_LIMIT,
    streamLimit: data.STREAM_LIMIT,
    trustProxy: data.TRUST_PROXY,
  };
}

export const DEFAULT_SETTINGS = readSettings({});
