const path = require('node:path');

const ROOT = path.dirname(require.resolve('../package.json'));

// Expo reads its entry point only from package.json, so each extra entry is a small project.

exports.appConfigFor = (folder) => {
  const assets = `${path.relative(folder, ROOT).replaceAll(path.sep, '/')}/assets/`;
  return JSON.parse(JSON.stringify(require('../app.json')).replaceAll('./assets/', assets));
};

exports.metroConfigFor = (folder) => {
  const { getDefaultConfig } = require('expo/metro-config');
  return { ...getDefaultConfig(folder), watchFolders: [ROOT] };
};
