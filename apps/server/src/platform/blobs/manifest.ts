import type { ServerModule } from '../module.ts';
import { deleteUnreferencedBlobs } from './clean-up.ts';
import { signDownloadUrlsHandler } from './downloads.ts';
import { registerBlobRoutes } from './routes.ts';
import { startUploadHandler } from './uploads.ts';

export const blobsModule: ServerModule = {
  migrations: new URL('./migrations/', import.meta.url),
  requests: [startUploadHandler, signDownloadUrlsHandler],
  registerRoutes: registerBlobRoutes,
  runMaintenance: deleteUnreferencedBlobs,
};
