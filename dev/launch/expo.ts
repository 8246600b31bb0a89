import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { EXPO_CLI } from '@scripts/expo';
import type { Ports } from './ports';
import { isLoopback } from './welcome';

interface ExpoOptions {
  host: string;
  ports: Ports;
  games: 'simulated' | 'replayed';
  /** The result of `getExpoUsername`. If undefined, the CLI runs in offline mode. */
  expoUsername: string | undefined;
}

export interface Expo {
  /** Resolves when the dev server answers requests. */
  ready: Promise<unknown>;
  /** Settles when its process has ended. */
  ended: Promise<unknown>;
  stop(): void;
}

async function fetchWithRetry(url: string): Promise<Response> {
  return fetch(url).catch(() => sleep(250).then(() => fetchWithRetry(url)));
}

/** Builds the first web bundle, so that the browser address works as soon as it is printed. */
export async function fetchWebBundle(port: number): Promise<void> {
  const page = await fetch(`http://localhost:${port}`);
  const [, script = ''] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  await (await fetch(new URL(script, page.url))).arrayBuffer();
}

export function startExpo({ host, ports, games, expoUsername }: ExpoOptions): Expo {
  const hostFlag = isLoopback(host) ? '--localhost' : '--lan';
  const args = [EXPO_CLI, 'start', hostFlag, '--port', String(ports.expo)];
  const child = spawn(process.execPath, args, {
    cwd: path.join(__dirname, '..'),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      // Offline, the manifest omits the username that an iPhone requires. Online, the manifest
      // request fails if the CLI has credentials that Expo's API does not confirm.
      EXPO_OFFLINE: expoUsername ? '0' : '1',
      // Skips the dependency check, Bonjour and the download of the standalone debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_DEV_API_PORT: String(ports.api),
      EXPO_PUBLIC_DEV_CONTROL_PORT: String(ports.control),
      EXPO_PUBLIC_DEV_GAMES: games,
    },
  });
  // With stdout piped, the CLI never prompts and does not capture Ctrl-C.
  child.stdout.pipe(process.stdout);

  // The first manifest request caches the account in the CLI, so later ones need no network.
  const readyPath = expoUsername ? '/?platform=ios' : '/status';
  return {
    ready: fetchWithRetry(`http://localhost:${ports.expo}${readyPath}`),
    ended: once(child, 'exit'),
    stop: () => void child.kill(),
  };
}
