import { filesDomain } from '@atrium/domain/files/module';

import type { ServerModule } from '#platform/module';

import { handOverFiles } from './hand-over.ts';

export const filesModule: ServerModule = {
  domain: filesDomain,
  migrations: new URL('./migrations/', import.meta.url),
  jobs: [handOverFiles],
};
