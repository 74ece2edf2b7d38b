const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildEnvironment } = require('./scripts/buildEnvironment');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // core/ and the hoisted node_modules lie outside this workspace.
  watchFolders: [path.join(__dirname, '..')],
  // Babel inlines these values, and Metro's cache would otherwise keep the previous ones.
  cacheVersion: JSON.stringify(readBuildEnvironment()),
});
