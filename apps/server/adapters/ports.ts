import { join } from 'node:path';

import { noop } from 'es-toolkit';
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
import { createS3BlobStore } from './s3-blob-store.ts';
import { smtpMailer } from './smtp-mailer.ts';

const MAX_UNWRITTEN_LOG_BYTES = 1024 * 1024;

export function createProductionPorts(settings: Settings): Ports {
  return {
    getCurrentTime: () => new Date(),
    // On a full disk, an unhandled write error would end the process, and an asynchronous log would block its exit.
    logDestination: destination({ sync: true, maxLength: MAX_UNWRITTEN_LOG_BYTES }).on('error', noop),
    blobStore: settings.s3
      ? createS3BlobStore(settings.s3)
      : createDiskBlobStore(join(settings.dataDirectory, 'blobs')),
    languageModel: openAiModel,
    mailbox: imapSmtpMailbox,
    mailer: smtpMailer,
    mediaServer: janusMediaServer,
    push: createPushServices(settings),
    voipPush: createVoipServices(settings),
    pbx: asteriskPbx,
  };
}
