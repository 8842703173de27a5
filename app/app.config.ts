import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Extends app.json so that the phone app opens the server's links, such as an invite link. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // The web build has no EXPO_PUBLIC_API_URL.
  if (!apiUrl) return config;
  const { hostname } = new URL(apiUrl);
  return {
    ...config,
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
