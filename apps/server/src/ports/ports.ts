import type { DestinationStream } from 'pino';

import type { BlobStore } from './blob-store.ts';
import type { LanguageModel } from './language-model.ts';
import type { Mailbox } from './mailbox.ts';
import type { Mailer } from './mailer.ts';
import type { MediaServer } from './media-server.ts';
import type { Pbx } from './pbx.ts';
import type { Push } from './push.ts';
import type { VoipPush } from './voip-push.ts';

/** The server's interfaces to the outside. An entry point supplies the adapters. */
export interface Ports {
  readonly getCurrentTime: () => Date;
  readonly logDestination: DestinationStream;
  readonly blobStore: BlobStore;
  readonly languageModel: LanguageModel;
  readonly mailbox: Mailbox;
  readonly mailer: Mailer;
  readonly mediaServer: MediaServer;
  readonly push: Push;
  readonly voipPush: VoipPush;
  readonly pbx: Pbx;
}
