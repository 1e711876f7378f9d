const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(workspaceDirectory) {
  const config = getDefaultConfig(workspaceDirectory);
  // The app's source is in the project root, outside the workspace.
  config.watchFolders = [path.resolve(workspaceDirectory, '../..')];
  return config;
};
