import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { LeagueFile } from '../feed';

/** Writes the files in order, as the importer takes the oldest first, and returns their paths. */
export async function writeFiles(folder: string, files: Iterable<LeagueFile>): Promise<string[]> {
  const paths = [];
  for (const { name, text } of files) {
    const file = path.join(folder, name);
    await writeFile(file, text);
    paths.push(file);
  }
  return paths;
}
