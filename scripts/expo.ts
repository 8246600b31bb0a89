import { execFileSync } from 'node:child_process';

export const EXPO_CLI = require.resolve('expo/bin/cli');

/** Runs Expo's command line to its end, with no network and no telemetry. */
export function runExpo(projectRoot: string, args: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: projectRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
