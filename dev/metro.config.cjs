const { getDefaultConfig } = require('expo/metro-config');

// With the release's project root, an export reuses every module that `npm run build` compiled.
module.exports =
  process.env.NODE_ENV === 'production'
    ? require('@lintel/app/metro.config.cjs')
    : getDefaultConfig(module.path);
