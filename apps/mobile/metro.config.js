const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The in-memory backend is for tests. Hiding it makes any build that imports it fail.
config.resolver.blockList = [config.resolver.blockList, /[\\/]api[\\/]stand-in[\\/]/].flat();

// The address is written into the cached code, so a build for another server must not reuse that cache.
config.cacheVersion = `${config.cacheVersion} ${process.env.EXPO_PUBLIC_API_URL ?? ''}`;

module.exports = config;
