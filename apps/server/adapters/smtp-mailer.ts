import type { SmtpSettings } from '@atrium/domain/mailer/connection';
import { createTransport, type NodemailerError } from 'nodemailer';

import type { Mailer } from '#ports/mailer';

const TIMEOUT_MS = 15_000;

function explainFailure({ code, command }: NodemailerError, { host, port }: SmtpSettings): string {
  switch (code) {
    case 'EDNS':
      return `The host ${host} was not found.`;
    case 'EAUTH':
      return 'The server refused the user name or password.';
    case 'ETLS':
      return 'The server did not accept STARTTLS. Check the port and the encryption.';
    case 'EENVELOPE':
      return command === 'MAIL FROM'
        ? 'The server refused the sender address.'
        : 'The server refused the recipient.';
    case 'EMESSAGE':
      return 'The server refused the message.';
    default:
      return `Can't connect to ${host} on port ${port}. Check the port and the encryption.`;
  }
}

export const smtpMailer: Mailer = {
  async sendMail(smtp, { senderName, to, subject, text, replyTo, calendar }) {
    const transport = createTransport({
      host: smtp.host,
      port: smtp.port,
      secure: smtp.security === 'tls',
      requireTLS: smtp.security === 'starttls',
      ignoreTLS: smtp.security === 'none',
      auth: smtp.username ? { user: smtp.username, pass: smtp.password } : undefined,
      dnsTimeout: TIMEOUT_MS,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });

    await transport
      .sendMail({
        from: { name: senderName, address: smtp.senderAddress },
        // A string would be parsed as a list of addresses.
        to: { name: '', address: to },
        subject,
        text,
        replyTo: replyTo && { name: '', address: replyTo },
        icalEvent: calendar,
        headers: { 'Auto-Submitted': 'auto-generated' },
      })
      .catch((error: NodemailerError) => {
        throw new Error(`${explainFailure(error, smtp)} (${error.response ?? error.message})`);
      });
  },
};
