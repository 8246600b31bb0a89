import path from 'node:path';
import { runExpo } from './expo';
import { assertReleaseOnly, bundledSources } from './releaseCheck';

const ROOT = path.join(__dirname, '..');

console.log(
  `Bundling for ${process.env.EXPO_PUBLIC_API_URL || 'a server on this computer (EXPO_PUBLIC_API_URL is not set)'}…`,
);
// Without --clear, Metro keeps the address of an earlier build.
runExpo(ROOT, ['export', '--clear', '--no-bytecode', '--source-maps']);

for (const platform of ['web', 'ios', 'android']) {
  const sources = bundledSources(path.join(ROOT, 'dist'), platform);
  assertReleaseOnly(sources);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
console.log('The bundles are in dist/.');
