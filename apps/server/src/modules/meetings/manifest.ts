import { meetingsDomain } from '@atrium/domain/meetings/module';

import type { ServerModule } from '#platform/module';

import { assignCode } from './codes.ts';
import { meetingListeners } from './listeners.ts';

export const meetingsModule: ServerModule = {
  domain: meetingsDomain,
  migrations: new URL('./migrations/', import.meta.url),
  steps: [assignCode],
  jobs: meetingListeners,
};
