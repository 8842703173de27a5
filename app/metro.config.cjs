const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// These settings are inlined into the code, and Metro's cache would keep their previous values.
const inlinedSettings = [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_SENTRY_DSN];
config.cacheVersion += inlinedSettings.join('');

module.exports = config;
