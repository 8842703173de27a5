import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';

/** The release app's configuration under its own identity, so that both install side by side. */
export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const json = readFileSync(join(projectRoot, '../app/app.json'), 'utf8');
  const { expo } = JSON.parse(json.replaceAll('./assets/', '../app/assets/')) as {
    expo: ExpoConfig;
  };
  // Notifee registers this repository too late for the Gradle options that Expo passes.
  const extraMavenRepos = [join(projectRoot, '../node_modules/@notifee/react-native/android/libs')];
  return {
    ...expo,
    name: 'Lintel Dev',
    slug: 'lintel-dev',
    scheme: 'lintel-dev',
    ios: { ...expo.ios, bundleIdentifier: 'app.lintel.dev' },
    android: { ...expo.android, package: 'app.lintel.dev' },
    // The release's build properties forbid plain HTTP, which the development server speaks.
    plugins: expo.plugins?.map((plugin) =>
      plugin[0] === 'expo-build-properties'
        ? [plugin[0], { android: { extraMavenRepos } }]
        : plugin,
    ),
    // An export is served below /app, like the release; the bundler serves from its root.
    experiments: process.env.NODE_ENV === 'production' ? expo.experiments : { reactCompiler: true },
  };
}
