import { networkInterfaces } from 'node:os';
import expoPackage from 'expo/package.json';
import { renderUnicodeCompact } from 'uqr';
import type { Ports } from './ports';

export const EVERY_NETWORK = '0.0.0.0';

const [SDK_VERSION] = expoPackage.version.split('.');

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

function formatExpoGoHelp(expoUsername: string | undefined): string {
  const signIn = expoUsername
    ? `On an iPhone, sign in to Expo Go as ${expoUsername}.`
    : `Expo CLI is signed out or offline. Android can open the app, but an iPhone cannot until you
run "npx expo login", sign in to Expo Go with the same account and start again online.`;
  return `Install Expo Go for SDK ${SDK_VERSION}. The version in the stores cannot open this app.

  Android  https://expo.dev/go?sdkVersion=${SDK_VERSION}&platform=android&device=true
  iPhone   https://sign.expo.dev

${signIn}`;
}

function formatPhoneHelp(host: string, port: number, expoUsername: string | undefined): string {
  if (isLoopback(host)) return 'unset HOST to let a phone connect';
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || networkAddress();
  if (!address) return 'join a network and start again for a QR code';
  const link = `exp://${address}:${port}`;
  const qrCode = renderUnicodeCompact(link, { border: 2 });
  return `${link}, or scan this for Expo Go\n\n${qrCode}\n\n${formatExpoGoHelp(expoUsername)}`;
}

export function formatWelcome(
  host: string,
  ports: Ports,
  games: string,
  expoUsername?: string,
): string {
  const here = isLoopback(host) || [EVERY_NETWORK, '::'].includes(host) ? 'localhost' : host;
  return `
Rimlight is running with ${games}.

  Browser  http://${here}:${ports.expo}
  API      http://${here}:${ports.api}
  Phone    ${formatPhoneHelp(host, ports.expo, expoUsername)}

Settings in the app has controls for the games. Ctrl-C stops everything.
`;
}
