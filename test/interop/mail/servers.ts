import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { callbackify } from 'node:util';

import { imapSmtpMailbox } from '@atrium/server/adapters/mailbox/imap-smtp-mailbox';
import { noop } from 'es-toolkit';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

import { startDovecot } from '../../../dev/dovecot.ts';
import { createMailClient, MAILBOX_PASSWORD } from '../../support/mail.ts';

const HOST = '127.0.0.1';

export const REFUSED_ADDRESS = 'refused@northwind.example';
/** The SMTP server reads a message to this address, and then drops the connection without an answer. */
export const UNCONFIRMED_ADDRESS = 'unconfirmed@northwind.example';

async function listenOnLoopback(server) {
  await once(server.listen(0, HOST), 'listening');
  return server.address().port;
}

async function startProxy(targetPort) {
  const sockets = new Set();
  let isOnline = true;
  const server = createServer({ noDelay: true }, (socket) => {
    if (!isOnline) return void socket.destroy();

    sockets.add(socket);
    pipeline(socket, connect({ port: targetPort, host: HOST, noDelay: true }), socket).catch(noop);
  });
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    port: await listenOnLoopback(server.unref()),
    dropConnections,
    setOnline(value) {
      isOnline = value;
      if (!isOnline) dropConnections();
    },
  };
}

/** Starts Dovecot behind a proxy, and a submission server that delivers to it. They stop after the file's tests. */
export async function startMailServers(dovecotConfiguration) {
  const dovecot = await startDovecot(MAILBOX_PASSWORD, dovecotConfiguration);
  afterAll(dovecot.stop);

  const smtp = new SMTPServer({
    key: dovecot.privateKey,
    cert: dovecot.certificate,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      callback(password === MAILBOX_PASSWORD ? null : new Error('Invalid login'), { user: username }),
    onRcptTo: ({ address }, _session, callback) =>
      callback(address === REFUSED_ADDRESS ? new Error('No such user') : null),
    onData: callbackify(async (stream, { envelope }) => {
      const source = await buffer(stream);
      for (const { address } of envelope.rcptTo) {
        if (address === UNCONFIRMED_ADDRESS) smtpProxy.dropConnections();
        await createMailClient(imapSmtpMailbox, { email: address }, directServers).appendMessages('INBOX', [
          source,
        ]);
      }
    }),
  });
  smtp.on('error', noop);

  const imapProxy = await startProxy(dovecot.tlsPort);
  const smtpProxy = await startProxy(await listenOnLoopback(smtp.server.unref()));
  const directServers = {
    imapHost: HOST,
    imapPort: dovecot.startTlsPort,
    imapSecurity: 'starttls',
    smtpHost: HOST,
    smtpPort: smtpProxy.port,
    smtpSecurity: 'starttls',
    // As the console's single-line input sends it.
    certificateAuthority: dovecot.certificate.replaceAll('\n', ' '),
  };

  return {
    dovecot,
    imapProxy,
    smtpProxy,
    directServers,
    servers: { ...directServers, imapPort: imapProxy.port, imapSecurity: 'tls' },
  };
}
