import { notificationsDomain } from '@atrium/domain/notifications/module';

import type { ServerModule } from '../module.ts';

export const notifyModule: ServerModule = {
  domain: notificationsDomain,
  migrations: new URL('./migrations/', import.meta.url),
};
