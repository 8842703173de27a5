import type { FastifyInstance } from 'fastify';

/** The signed phone apps that may open this server's links. */
export interface PhoneApps {
  /** The team id and the bundle identifier, joined by a dot. */
  iosAppId?: string;
  android?: { packageName: string; certificateSha256: string };
}

/** Serves the files that iOS and Android verify before they open an https link in an app. */
export function registerAppLinks(http: FastifyInstance, { iosAppId, android }: PhoneApps): void {
  if (iosAppId) {
    http.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/app/*' }] }] },
    }));
  }
  if (android) {
    http.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: android.packageName,
          sha256_cert_fingerprints: [android.certificateSha256],
        },
      },
    ]);
  }
}
