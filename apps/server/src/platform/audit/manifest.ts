import type { ServerModule } from '../module.ts';
import { listActionsHandler, listEntriesHandler } from './handlers.ts';

export const auditModule: ServerModule = {
  migrations: new URL('./migrations/', import.meta.url),
  requests: [listEntriesHandler, listActionsHandler],
};
