import path from 'node:path';
import { watch } from 'chokidar';
import { SECOND } from '@league/calendar';
import { isScratchFile, listFiles } from './files';

export interface FileWatcher {
  /** Whether the file has gone long enough without a write to be taken as complete. */
  isSettled(file: string): boolean;
  close(): Promise<void>;
}

// Chokidar drops a change that comes within 50 ms of the last one, so each gets a second look.
const SECOND_LOOK = 60;
const SETTLED = SECOND;
// Network drives, and folders that are deleted and made again, send no events.
const SWEEP = 5 * SECOND;

/** Calls `look` for each file there is, then as soon as one is written, and again as it settles. */
export async function watchFiles(
  paths: readonly string[],
  look: (file: string) => void,
  onError: (error: unknown) => void,
): Promise<FileWatcher> {
  const roots = paths.map((each) => path.resolve(each));
  const settling = new Map<string, ReturnType<typeof setTimeout>[]>();
  let versions = new Map<string, string>();
  let closed = false;

  function onWritten(file: string): void {
    if (closed) return;
    const settle = (): void => {
      settling.delete(file);
      look(file);
    };
    settling.get(file)?.forEach(clearTimeout);
    settling.set(file, [setTimeout(look, SECOND_LOOK, file), setTimeout(settle, SETTLED)]);
    look(file);
  }

  async function sweep(): Promise<void> {
    const files = await listFiles(roots);
    for (const { file, version, modifiedAt } of files) {
      if (versions.get(file) === version || settling.has(file)) continue;
      if (Date.now() - modifiedAt > SETTLED) look(file);
      else onWritten(file);
    }
    versions = new Map(files.map(({ file, version }) => [file, version]));
  }

  const ignored = (file: string): boolean =>
    isScratchFile(file) && !roots.some((root) => root.startsWith(path.resolve(file)));
  const events = watch(roots, { ignored, ignoreInitial: true, atomic: false });
  events.on('add', onWritten).on('change', onWritten).on('error', onError);
  await new Promise<void>((resolve) => events.once('ready', resolve));
  await sweep();
  const sweeps = setInterval(sweep, SWEEP);

  return {
    isSettled: (file) => !settling.has(file),
    close() {
      closed = true;
      clearInterval(sweeps);
      [...settling.values()].flat().forEach(clearTimeout);
      return events.close();
    },
  };
}
