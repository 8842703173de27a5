import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';

/** The release app's configuration under its own identity, so that both install side by side. */
export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const json = readFileSync(join(projectRoot, '../app/app.json'), 'utf8');
  const { expo } = JSON.parse(json.replaceAll('./assets/', '../app/assets/')) as {
    expo: ExpoConfig;
  };
  return {
    ...expo,
    name: 'Lintel Dev',
    slug: 'lintel-dev',
    scheme: 'lintel-dev',
    ios: { ...expo.ios, bundleIdentifier: 'app.lintel.dev' },
    android: { ...expo.android, package: 'app.lintel.dev' },
    // That plugin forbids plain HTTP, which the development server speaks.
    plugins: expo.plugins?.filter((plugin) => plugin[0] !== 'expo-build-properties'),
    // An export is served below /app, like the release; the bundler serves from its root.
    experiments: process.env.NODE_ENV === 'production' ? expo.experiments : { reactCompiler: true },
  };
}
