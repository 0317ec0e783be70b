const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The address is written into the cached code, so a build for another server must not reuse that cache.
config.cacheVersion = `${config.cacheVersion} ${process.env.EXPO_PUBLIC_API_URL ?? ''}`;

module.exports = config;
