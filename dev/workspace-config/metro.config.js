const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(workspaceDirectory) {
  const config = getDefaultConfig(workspaceDirectory);
  // The app's source is in the project root, outside the workspace.
  config.watchFolders = [path.resolve(workspaceDirectory, '../..')];
  // On two cores, the default is one worker.
  config.maxWorkers = Math.max(config.maxWorkers, 2);
  return config;
};
