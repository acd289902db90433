const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A production build inlines these variables into modules, and Metro's cache key omits them.
const publicVariables = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort();
config.cacheVersion = `${config.cacheVersion}:${JSON.stringify(publicVariables)}`;

module.exports = config;
