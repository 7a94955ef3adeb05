import { assistantDomain } from '@atrium/domain/assistant/module';

import type { ServerModule } from '#platform/module';

import { askHandler, modelConnectionHandler } from './handlers.ts';
import { failAbandonedAnswers, interruptAnswers } from './running-answers.ts';

export const assistantModule: ServerModule = {
  domain: assistantDomain,
  migrations: new URL('./migrations/', import.meta.url),
  requests: [askHandler],
  connections: [modelConnectionHandler],
  runMaintenance: failAbandonedAnswers,
  start: (platform) => () => interruptAnswers(platform),
};
