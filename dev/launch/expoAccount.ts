import { execFile } from 'node:child_process';
import { promisify, stripVTControlCharacters } from 'node:util';
import { SECOND } from '@league/calendar';
import { EXPO_CLI } from '@scripts/expo';

/**
 * Returns the account of Expo CLI's stored session or `EXPO_TOKEN`, or undefined if there is none or
 * Expo's API does not confirm it within `timeoutMs`. A signed-out CLI makes no request.
 */
export async function getExpoUsername(timeoutMs = 10 * SECOND): Promise<string | undefined> {
  try {
    const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI, 'whoami'], {
      env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
      timeout: timeoutMs,
      // The CLI exits with status 0 on SIGTERM, which would report a timeout as success.
      killSignal: 'SIGKILL',
    });
    return stripVTControlCharacters(stdout).trim();
  } catch {
    return undefined;
  }
}
