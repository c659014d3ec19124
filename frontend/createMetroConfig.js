const { getDefaultConfig } = require('expo/metro-config');

/** Shared by the app and the dev entries, each of which is its own Expo project root. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('geo');
  return config;
};
