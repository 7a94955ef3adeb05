import { filesDomain } from '@atrium/domain/files/module';
import { fileKind } from '@atrium/domain/files/rows';

import type { ServerModule } from '#platform/module';
import { defineShareNotifier } from '#platform/sharing/notifications';

import { handOverFilesListener } from './hand-over.ts';

export const filesModule: ServerModule = {
  domain: filesDomain,
  migrations: new URL('./migrations/', import.meta.url),
  jobs: [handOverFilesListener, defineShareNotifier(fileKind)],
};
