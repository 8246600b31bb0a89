import pickBy from 'lodash/pickBy';
import { z } from 'zod';
import { wholeNumber } from './wholeNumber';

export interface Settings {
  host: string;
  port: number;
  /** Requests a minute from one address. */
  rateLimit: number;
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
  const { HOST: host, PORT: port, RATE_LIMIT: rateLimit, TRUST_PROXY: trustProxy } = data;
  return { host, port, rateLimit, trustProxy };
}

export const DEFAULT_SETTINGS = readSettings({});
