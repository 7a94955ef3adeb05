import type { Mailbox } from '#ports/mailbox';

import { checkImapServer, openImapSession } from './imap-session.ts';
import { checkSmtpServer, sendSmtpMessage } from './smtp.ts';

export const imapSmtpMailbox: Mailbox = {
  async checkServers(servers) {
    await Promise.all([checkImapServer(servers), checkSmtpServer(servers)]);
  },
  openSession: openImapSession,
  sendMessage: sendSmtpMessage,
};
