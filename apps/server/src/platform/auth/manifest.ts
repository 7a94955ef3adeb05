import type { ServerModule } from '../module.ts';
import { registerSessionRoutes } from './routes.ts';
import { pruneSessions } from './sessions.ts';

export const authModule: ServerModule = {
  migrations: new URL('./migrations/', import.meta.url),
  registerRoutes: registerSessionRoutes,
  runMaintenance: ({ database, ports }, workspaceId) =>
    database.writeTables(workspaceId, (connection) =>
      pruneSessions(connection, ports.getCurrentTime().toISOString()),
    ),
};
