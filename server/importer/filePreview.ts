import { constants, open } from 'node:fs/promises';
import { DAY } from '@league/calendar';

/** Covers a whole scoreboard, and the header of every other game file. */
const PREVIEW_BYTES = 64 * 1024;

/** What the start of a file suggests, without parsing it. It affects only the import order. */
export interface FilePreview {
  gameIds: number[];
  hasLiveStatus: boolean;
  /** Whether its first tip or action is within a day of the current time. */
  isRecent: boolean;
}

async function readStart(file: string): Promise<string> {
  // Opening a named pipe would otherwise block.
  const handle = await open(file, constants.O_RDONLY | constants.O_NONBLOCK);
  try {
    const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(PREVIEW_BYTES));
    return buffer.toString('latin1', 0, bytesRead);
  } finally {
    await handle.close();
  }
}

export async function readFilePreview(file: string): Promise<FilePreview> {
  // The import itself reports a file that cannot be read.
  const text = await readStart(file).catch(() => '');
  const [, firstTime = ''] = /"(?:gameTimeUTC|timeActual)":\s*"([^"]+)"/.exec(text) ?? [];
  return {
    gameIds: [...text.matchAll(/"gameId":\s*"(\d+)"/g)].map(([, id]) => Number(id)),
    hasLiveStatus: /"gameStatus":\s*2\b/.test(text),
    isRecent: Math.abs(Date.parse(firstTime) - Date.now()) < DAY,
  };
}
