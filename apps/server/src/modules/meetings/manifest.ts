import { meetingsDomain } from '@atrium/domain/meetings/module';

import type { ServerModule } from '#platform/module';

import { assignCodeStep } from './codes.ts';
import { handOverMeetingsListener } from './hand-over.ts';
import { deleteOrphanedLiveFiles } from './live/files.ts';
import { registerLiveRoutes } from './live/routes.ts';
import { mediaServerHandler } from './media-settings.ts';
import { notifyAttendeesListener } from './notifications.ts';
import { planListeners } from './plans.ts';
import { registerRoomRoutes } from './room/routes.ts';
import { roomJobs } from './room/store.ts';

export const meetingsModule: ServerModule = {
  domain: meetingsDomain,
  migrations: new URL('./migrations/', import.meta.url),
  steps: [assignCodeStep],
  jobs: [...planListeners, ...roomJobs, notifyAttendeesListener, handOverMeetingsListener],
  connections: [mediaServerHandler],
  pruneTables: deleteOrphanedLiveFiles,
  registerRoutes(app, platform) {
    registerRoomRoutes(app, platform);
    registerLiveRoutes(app, platform);
  },
};
