import { mailerConnection } from '@atrium/domain/mailer/connection';
import type { Platform } from '@atrium/server/platform/platform';
import type { Mailer } from '@atrium/server/ports/mailer';

import { DEVELOPMENT_DOMAIN } from './accounts.ts';
import { storeConnection } from './connections.ts';

export const printingMailer: Mailer = {
  async sendMail(_smtp, { to, subject, text }) {
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};

/** `printingMailer` ignores these settings, but a workspace without any sends no mail. */
export async function configureMailer(platform: Platform, workspaceId: string): Promise<void> {
  await storeConnection(platform, workspaceId, mailerConnection, {
    host: 'localhost',
    senderAddress: `atrium@${DEVELOPMENT_DOMAIN}`,
  });
}
