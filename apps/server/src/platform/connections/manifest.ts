import type { ServerModule } from '../module.ts';
import { connectionRequests } from './requests.ts';

export const connectionsModule: ServerModule = {
  migrations: new URL('./migrations/', import.meta.url),
  requests: connectionRequests,
};
