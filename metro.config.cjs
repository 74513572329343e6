const path = require('node:path');
const process = require('node:process');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const outputDirectoryPattern = path.join(__dirname, 'out/').replace(/\W/g, '\\$&');

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines API_URL, so a cached transform is valid for one value only.
  cacheVersion: `api-url:${process.env.API_URL}`,
  resolver: {
    blockList: [defaultConfig.resolver.blockList, new RegExp(`^${outputDirectoryPattern}`)],
  },
});
