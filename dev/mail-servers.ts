import { mailConnection } from '@atrium/domain/mail/connection';

// The phone tests import it, and cannot load server code.
export const STAND_IN_MAIL_SERVERS = mailConnection.settings.parse({
  imapHost: 'localhost',
  smtpHost: 'localhost',
});
