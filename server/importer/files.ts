import { readdir, readFile, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import sortBy from 'lodash/sortBy';
import { BadFile } from '@server/feed/badFile';

const MAX_MEGABYTES = 32;

export interface FoundFile {
  file: string;
  modifiedAt: number;
  /** Differs after any write. */
  version: string;
}

export class MissingFile extends BadFile {}

/** Hidden files, editors' locks and backups, and downloads that are still under way. */
export function isScratchFile(name: string): boolean {
  return /^\.|^~\$|~$|\.(tmp|part|crdownload)$/i.test(name);
}

/** The files of each path in turn, a folder's oldest first. */
export async function listFiles(
  paths: readonly string[],
  beforeFolder?: (folder: string) => void,
): Promise<FoundFile[]> {
  async function filesUnder(file: string, parents: string[]): Promise<FoundFile[]> {
    try {
      const stats = await stat(file);
      if (!stats.isDirectory()) {
        return [{ file, modifiedAt: stats.mtimeMs, version: `${stats.ctimeMs} ${stats.size}` }];
      }
      // A link may lead back to a folder above it.
      const folder = await realpath(file);
      if (parents.includes(folder)) return [];
      beforeFolder?.(file);
      const names = (await readdir(file)).filter((name) => !isScratchFile(name));
      const within = names.map((name) => filesUnder(path.join(file, name), [...parents, folder]));
      return (await Promise.all(within)).flat();
    } catch {
      // Listed all the same, so that reading it reports the cause.
      return [{ file, modifiedAt: 0, version: 'unreadable' }];
    }
  }

  const found = await Promise.all(paths.map((each) => filesUnder(path.resolve(each), [])));
  return found.flatMap((files) => sortBy(files, 'modifiedAt', 'file'));
}

function throwReadError({ code }: NodeJS.ErrnoException): never {
  if (code === 'ENOENT') throw new MissingFile('there is no such file or folder');
  throw new BadFile(`cannot be read (${code})`);
}

export interface FileContent {
  bytes: Uint8Array;
  modifiedAt: number;
}

export async function readLeagueFile(file: string): Promise<FileContent> {
  const stats = await stat(file).catch(throwReadError);
  if (!stats.isFile()) throw new BadFile('is not a file, nor a folder that can be read');
  if (stats.size > MAX_MEGABYTES * 2 ** 20) throw new BadFile(`is larger than ${MAX_MEGABYTES} MB`);
  return { bytes: await readFile(file).catch(throwReadError), modifiedAt: stats.mtime.getTime() };
}
