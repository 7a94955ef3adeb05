import type { ServerModule } from '../module.ts';
import { connectionRequestHandlers } from './handlers.ts';

export const connectionsModule: ServerModule = {
  migrations: new URL('./migrations/', import.meta.url),
  requests: connectionRequestHandlers,
};
