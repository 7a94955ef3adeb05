import { createProductionPorts } from '@atrium/server/adapters/ports';
import type { Settings } from '@atrium/server/platform/settings';
import type { Ports } from '@atrium/server/ports/ports';

import { quotingModel } from './language-model.ts';
import { createMemoryMailbox } from './mailbox.ts';
import { printingMailer } from './mailer.ts';
import { createLocalMediaServer } from './media-server/media-server.ts';
import { createPushOutbox } from './push-outbox.ts';
import { relayPbx } from './sip-relay/relay.ts';

/** The production adapters, with a stand-in for each outside service. Tests use the same ones. */
export function createDevelopmentPorts(settings: Settings): Ports {
  return {
    ...createProductionPorts(settings),
    languageModel: quotingModel,
    mailbox: createMemoryMailbox(),
    mailer: printingMailer,
    mediaServer: createLocalMediaServer(),
    push: createPushOutbox(),
    voipPush: {},
    pbx: relayPbx,
  };
}
