import type { ServerModule } from '../module.ts';
import { getProgressHandler, pruneRuns } from './runs.ts';

export const importsModule: ServerModule = {
  migrations: new URL('./migrations/', import.meta.url),
  requests: [getProgressHandler],
  pruneTables: pruneRuns,
};
