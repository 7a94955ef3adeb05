import { chatDomain } from '@atrium/domain/chat/module';

import type { ServerModule } from '#platform/module';

export const chatModule: ServerModule = {
  domain: chatDomain,
  migrations: new URL('./migrations/', import.meta.url),
};
