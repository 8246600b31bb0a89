import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface SourceMap {
  sources: string[];
}

/** The files that went into a platform's bundles, by their source maps. */
export function bundledSources(dist: string, platform: string): string[] {
  const folder = path.join(dist, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap(
      (file) => (JSON.parse(readFileSync(path.join(folder, file), 'utf8')) as SourceMap).sources,
    );
}

/** Throws unless these are the release app's sources, with nothing from dev, tests or benchmarks. */
export function assertReleaseOnly(sources: string[]): void {
  if (!sources.includes('/src/startApp.tsx')) {
    throw new Error('The source map does not list the app, so it proves nothing.');
  }
  const strays = sources.filter((source) => /^\/(dev|test|bench)\//.test(source));
  if (strays.length > 0) throw new Error(`A release bundle holds ${strays.join(', ')}.`);
}
