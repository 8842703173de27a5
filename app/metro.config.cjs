const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('./app.json');

const config = getDefaultConfig(module.path);

// These are inlined into the code, and Metro's cache would keep their previous values.
config.cacheVersion = JSON.stringify([
  appConfig,
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_SENTRY_DSN,
]);

module.exports = config;
