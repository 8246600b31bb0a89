const path = require('node:path');

const ROOT = path.dirname(require.resolve('../package.json'));

// Expo reads its entry point only from package.json, so each extra entry is a small project.

/** Returns app.json with its asset and plugin paths made relative to `projectRoot`. */
exports.appConfigFor = (projectRoot) => {
  const pathToRoot = path.relative(projectRoot, ROOT).replaceAll(path.sep, '/');
  return JSON.parse(JSON.stringify(require('../app.json')).replaceAll('"./', `"${pathToRoot}/`));
};

exports.metroConfigFor = (folder) => {
  const { getDefaultConfig } = require('expo/metro-config');
  return { ...getDefaultConfig(folder), watchFolders: [ROOT] };
};
