const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// These settings are inlined into the code, and Metro's cache would keep their previous values.
const { EXPO_PUBLIC_API_URL = '', EXPO_PUBLIC_SENTRY_DSN = '' } = process.env;
config.cacheVersion += EXPO_PUBLIC_API_URL + EXPO_PUBLIC_SENTRY_DSN;

module.exports = config;
