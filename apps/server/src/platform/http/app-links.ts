import { APP_LINK_PATH_PREFIXES } from '@atrium/domain/engine/app-links';
import type { FastifyInstance } from 'fastify';

import type { Settings } from '../settings.ts';

const ROUTE_OPTIONS = { schema: { hide: true } };

/** iOS and Android read these files before they let an app open this server's links. */
export function registerAppLinks(app: FastifyInstance, { iosAppId, androidApp }: Settings): void {
  if (iosAppId) {
    const components = APP_LINK_PATH_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
    app.get('/.well-known/apple-app-site-association', ROUTE_OPTIONS, () => ({
      applinks: { details: [{ appIDs: [iosAppId], components }] },
    }));
  }

  if (androidApp) {
    app.get('/.well-known/assetlinks.json', ROUTE_OPTIONS, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidApp.packageName,
          sha256_cert_fingerprints: [androidApp.fingerprint],
        },
      },
    ]);
  }
}
