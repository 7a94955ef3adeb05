import { chatDomain } from '@atrium/domain/chat/module';

import type { ServerModule } from '#platform/module';

import { joinHandler } from './handlers.ts';
import { notifyOfMessagesListener } from './notifications.ts';

export const chatModule: ServerModule = {
  domain: chatDomain,
  migrations: new URL('./migrations/', import.meta.url),
  requests: [joinHandler],
  jobs: [notifyOfMessagesListener],
};
