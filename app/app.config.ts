import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Extends app.json for the phone app, which opens the server's links, such as an invite link. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // The web build has no EXPO_PUBLIC_API_URL.
  if (!apiUrl) return config;
  const { hostname } = new URL(apiUrl);
  return {
    ...config,
    plugins: [...(config.plugins ?? []), './plugins/exclude-documents-from-backup.cjs'],
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: hostname, pathPrefix: '/app/' }],
        },
      ],
    },
  };
}
