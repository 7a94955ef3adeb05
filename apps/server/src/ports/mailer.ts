import type { SmtpSettings } from '@atrium/domain/mailer/connection';

export interface SystemMail {
  readonly senderName: string;
  readonly to: string;
  readonly subject: string;
  readonly text: string;
  readonly replyTo?: string;
  /** An iTIP message (RFC 5546), sent as a `text/calendar` part. */
  readonly calendar?: { readonly method: string; readonly content: string };
}

/** Sends the server's own mail, such as invitations. */
export interface Mailer {
  /** Rejects with an error whose message tells an administrator what is wrong. */
  sendMail(smtp: SmtpSettings, mail: SystemMail): Promise<void>;
}
