import { networkInterfaces } from 'node:os';
import { renderUnicodeCompact } from 'uqr';
import type { Ports } from './ports';

export const EVERY_NETWORK = '0.0.0.0';

export function isLoopback(host: string): boolean {
  return ['localhost', '127.0.0.1', '::1'].includes(host);
}

/** This computer on the local network. Containers and VPNs add addresses that phones cannot reach. */
function networkAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces())
    .flatMap((each) => each ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return ['192.168.', '10.', ''].flatMap((range) =>
    addresses.filter((each) => each.startsWith(range)),
  )[0];
}

function phoneLines(host: string, port: number): string {
  if (isLoopback(host)) return 'unset HOST to let a phone connect';
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || networkAddress();
  if (!address) return 'join a network and start again for a QR code';
  const link = `exp://${address}:${port}`;
  return `${link}, or scan this for Expo Go\n\n${renderUnicodeCompact(link, { border: 2 })}`;
}

export function welcome(host: string, ports: Ports, games: string): string {
  const here = isLoopback(host) || [EVERY_NETWORK, '::'].includes(host) ? 'localhost' : host;
  return `
Rimlight is running with ${games}.

  Browser  http://${here}:${ports.expo}
  API      http://${here}:${ports.api}
  Phone    ${phoneLines(host, ports.expo)}

Settings in the app has controls for the games. Ctrl-C stops everything.
`;
}
