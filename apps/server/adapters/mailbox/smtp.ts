import { Readable } from 'node:stream';

import type { MailServers } from '@atrium/domain/mail/connection';
import { createTransport, type NodemailerError } from 'nodemailer';
import type SMTPTransport from 'nodemailer/lib/smtp-transport';

import { MailboxError, type MailLogin, type OutgoingMessage } from '#ports/mailbox';

import { buildTlsOptions, CONNECTION_TIMEOUT_MS, isTlsError } from './tls-options.ts';

const SOCKET_TIMEOUT_MS = 120_000;

function buildTransportOptions(servers: MailServers): SMTPTransport.Options {
  return {
    host: servers.smtpHost,
    port: servers.smtpPort,
    secure: servers.smtpSecurity === 'tls',
    requireTLS: true,
    tls: buildTlsOptions(servers),
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  };
}

function classifyFailure(error: NodemailerError, hasStartedData: boolean): MailboxError['reason'] {
  if (error.code === 'EAUTH') return 'wrong_password';
  if (error.code === 'EENVELOPE' || error.code === 'EMESSAGE') return 'refused';
  if (hasStartedData) return 'unconfirmed';

  return error.code === 'ETLS' || isTlsError(error) ? 'insecure' : 'unreachable';
}

function toMailboxError(error: NodemailerError, hasStartedData: boolean): MailboxError {
  return new MailboxError(classifyFailure(error, hasStartedData), `SMTP: ${error.response ?? error.message}`);
}

export async function checkSmtpServer(servers: MailServers): Promise<void> {
  await createTransport(buildTransportOptions(servers))
    .verify()
    .catch((error: NodemailerError) => {
      throw toMailboxError(error, false);
    });
}

export async function sendSmtpMessage(
  { servers, username, password }: MailLogin,
  { sender, recipients, source }: OutgoingMessage,
): Promise<{ refusedRecipients: string[] }> {
  let hasStartedData = false;

  // nodemailer reports a lost connection alike at every stage, but reads the source only after DATA.
  function* readSource(): Iterable<Buffer> {
    hasStartedData = true;
    yield source;
  }

  const { rejected } = await createTransport({
    ...buildTransportOptions(servers),
    auth: { user: username, pass: password },
  })
    .sendMail({ envelope: { from: sender, to: [...recipients] }, raw: Readable.from(readSource()) })
    .catch((error: NodemailerError) => {
      throw toMailboxError(error, hasStartedData);
    });
  return { refusedRecipients: rejected };
}
