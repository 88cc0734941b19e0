const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const UNWATCHED_DIRECTORIES = ['output', 'server'];

/** `expo start` cannot select an entry file, so each dev entry is a project root that watches the repository. */
function createDevMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.blockList = [
    ...config.resolver.blockList,
    ...UNWATCHED_DIRECTORIES.map(
      (name) => new RegExp(`^${path.join(REPOSITORY_ROOT, name, path.sep).replace(/\W/g, '\\$&')}`),
    ),
  ];
  return config;
}

module.exports = { createDevMetroConfig };
