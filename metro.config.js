const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const UNWATCHED_DIRECTORIES = ['.dev', 'build', 'server'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL, which is not part of Metro's own cache key.
  cacheVersion: `api-url:${process.env.API_URL ?? ''}`,
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern) },
});
