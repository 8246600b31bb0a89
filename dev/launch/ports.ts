import { once } from 'node:events';
import { createServer } from 'node:net';

export interface Ports {
  api: number;
  control: number;
  expo: number;
}

async function checkFree(host: string, port: number, setting: string): Promise<void> {
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${setting} must be a port number, such as 5000.`);
  }
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      cause.code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop what is using it, or set ${setting} to another port.`
        : `Cannot listen on ${host}:${port} (${cause.code}): set HOST or ${setting}.`,
      { cause },
    );
  });
  await once(probe.close(), 'close');
}

/** The three ports of a dev run, once each is known to be free. */
export async function choosePorts(host: string, api: number): Promise<Ports> {
  const ports = { api, control: api + 1, expo: Number(process.env.RCT_METRO_PORT || 8081) };
  if (ports.expo === ports.api || ports.expo === ports.control) {
    throw new Error(`Expo needs port ${ports.expo}: set PORT or RCT_METRO_PORT to another port.`);
  }
  await checkFree(host, ports.api, 'PORT');
  await checkFree(host, ports.control, 'PORT');
  await checkFree(host, ports.expo, 'RCT_METRO_PORT');
  return ports;
}
