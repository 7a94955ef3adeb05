import { join } from 'node:path';

import { destination } from 'pino';

import type { Settings } from '#platform/settings';
import type { Ports } from '#ports/ports';

import { asteriskPbx } from './asterisk/asterisk-pbx.ts';
import { createDiskBlobStore } from './disk-blob-store.ts';
import { janusMediaServer } from './janus/media-server.ts';
import { imapSmtpMailbox } from './mailbox/imap-smtp-mailbox.ts';
import { openAiModel } from './openai-model.ts';
import { createPushServices } from './push/push-services.ts';
import { createVoipServices } from './push/voip-services.ts';
import { smtpMailer } from './smtp-mailer.ts';

export function createProductionPorts(settings: Settings): Ports {
  return {
    getCurrentTime: () => new Date(),
    logDestination: destination(),
    blobStore: createDiskBlobStore(join(settings.dataDirectory, 'blobs')),
    languageModel: openAiModel,
    mailbox: imapSmtpMailbox,
    mailer: smtpMailer,
    mediaServer: janusMediaServer,
    push: createPushServices(settings),
    voipPush: createVoipServices(settings),
    pbx: asteriskPbx,
  };
}
