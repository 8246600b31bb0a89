import { watch, type FSWatcher } from 'node:fs';
import path from 'node:path';
import { SECOND } from '@league/calendar';
import { isScratchFile, listFiles } from './files';

export interface FileWatcher {
  /** Whether the file has gone long enough without a write to be taken as complete. */
  isSettled(file: string): boolean;
  /** Reports every file again, changed or not. */
  rescan(): Promise<void>;
  close(): void;
}

const SETTLES_AFTER = SECOND;
// Network drives, and folders that are deleted and made again, send no events.
const SWEEP_EVERY = 5 * SECOND;

/**
 * Calls `look` for each file there is, then whenever one is written, and again once it settles.
 * Watcher libraries throttle events, which can lose a game's last write, and list the whole folder
 * at each one, which is slow with a season in it.
 */
export async function watchFiles(
  paths: readonly string[],
  look: (file: string) => void,
  onError: (error: unknown) => void,
): Promise<FileWatcher> {
  const roots = paths.map((each) => path.resolve(each));
  const watchers = new Map<string, FSWatcher>();
  const settling = new Map<string, ReturnType<typeof setTimeout>>();
  let versions = new Map<string, string>();
  let eventsInOrder = Promise.resolve();
  let closed = false;

  function onWritten(file: string): void {
    if (closed) return;
    const settle = (): void => {
      settling.delete(file);
      look(file);
    };
    clearTimeout(settling.get(file));
    settling.set(file, setTimeout(settle, SETTLES_AFTER));
    look(file);
  }

  function onEvent(entry: string): void {
    eventsInOrder = eventsInOrder.then(async () => {
      for (const { file } of await listFiles([entry], watchFolder)) onWritten(file);
    });
  }

  /** A single file is watched through its folder, since a writer may replace it with a new one. */
  function watchFolder(folder: string, onlyFile?: string): void {
    if (closed) return;
    try {
      const watcher = watch(folder, (_, name) => {
        const entry = path.join(folder, name ?? '');
        if (name && (onlyFile ? entry === onlyFile : !isScratchFile(name))) onEvent(entry);
      });
      watchers.get(onlyFile ?? folder)?.close();
      watchers.set(onlyFile ?? folder, watcher.on('error', onError));
    } catch (error) {
      onError(error);
    }
  }

  async function sweep({ includeUnchanged = false } = {}): Promise<void> {
    const files = await listFiles(roots, watchFolder);
    for (const { file, version, modifiedAt } of files) {
      if (modifiedAt > 0 && roots.includes(file)) watchFolder(path.dirname(file), file);
      if (settling.has(file) || (versions.get(file) === version && !includeUnchanged)) continue;
      if (Date.now() - modifiedAt > SETTLES_AFTER) look(file);
      else onWritten(file);
    }
    versions = new Map(files.map(({ file, version }) => [file, version]));
  }

  await sweep();
  const sweeps = setInterval(sweep, SWEEP_EVERY);

  return {
    isSettled: (file) => !settling.has(file),
    rescan: () => sweep({ includeUnchanged: true }),
    close() {
      closed = true;
      clearInterval(sweeps);
      settling.forEach((timer) => clearTimeout(timer));
      watchers.forEach((watcher) => watcher.close());
    },
  };
}
