import type { SmtpSettings } from '@atrium/domain/auth/mailer-connection';

export interface SystemMail {
  readonly senderName: string;
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

/** Sends the server's own mail, such as invitations. */
export interface Mailer {
  /** Rejects with an error whose message tells an administrator what is wrong. */
  sendMail(smtp: SmtpSettings, mail: SystemMail): Promise<void>;
}
