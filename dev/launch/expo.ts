import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import noop from 'lodash/noop';
import type { Ports } from './ports';
import { isLoopback } from './welcome';

export interface Expo {
  /** Settles when its process has ended. */
  ended: Promise<unknown>;
  /** Settles after the first web bundle, so that the address works as soon as it is printed. */
  bundled: Promise<void>;
  stop(): void;
}

async function fetchOnceUp(url: string): Promise<Response> {
  return fetch(url).catch(() => sleep(250).then(() => fetchOnceUp(url)));
}

async function fetchWebBundle(port: number): Promise<void> {
  const page = await fetchOnceUp(`http://localhost:${port}`);
  const [, script = ''] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  await (await fetch(new URL(script, page.url))).arrayBuffer();
}

export function startExpo(host: string, ports: Ports, games: 'simulated' | 'replayed'): Expo {
  const reach = isLoopback(host) ? '--localhost' : '--lan';
  const args = [require.resolve('expo/bin/cli'), 'start', reach, '--port', String(ports.expo)];
  const child = spawn(process.execPath, args, {
    cwd: path.join(__dirname, '..'),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_DEV_API_PORT: String(ports.api),
      EXPO_PUBLIC_DEV_CONTROL_PORT: String(ports.control),
      EXPO_PUBLIC_DEV_GAMES: games,
    },
  });
  // Through a pipe, Expo leaves the terminal and its Ctrl-C alone.
  child.stdout.pipe(process.stdout);

  return {
    ended: once(child, 'exit'),
    // Expo reports a failed build itself, and builds again after the next edit.
    bundled: fetchWebBundle(ports.expo).catch(noop),
    stop: () => void child.kill(),
  };
}
