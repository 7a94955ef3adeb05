import { text } from 'node:stream/consumers';
import { callbackify } from 'node:util';

import { testConnection } from '@atrium/domain/connections/requests';
import { mailerConnection } from '@atrium/domain/mailer/connection';
import { startTestServer } from '@atrium/test/server';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { smtpMailer } from './smtp-mailer.ts';

const MAIL = { senderName: 'Larkspur', to: 'maya@larkspur.example', subject: 'Welcome', text: 'Hello Maya' };
const SMTP_PASSWORD = 'relay passphrase';

const refuseAddress = (_address, _session, callback) => callback(new Error('Not allowed'));

async function startSmtpServer(options = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, callback) =>
      callback(password === SMTP_PASSWORD ? null : new Error('Invalid login'), { user: username }),
    onData: callbackify(async (stream, { envelope }) => {
      const recipients = envelope.rcptTo.map((recipient) => recipient.address);
      messages.push({ recipients, source: await text(stream) });
    }),
    ...options,
  });
  // A client that aborts a TLS handshake raises an error on the server.
  smtpServer.on('error', () => {});
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  const stopServer = () => new Promise((resolve) => smtpServer.close(resolve));
  onTestFinished(stopServer);

  const settings = {
    host: '127.0.0.1',
    port: smtpServer.server.address().port,
    security: 'none',
    username: 'atrium',
    password: SMTP_PASSWORD,
    senderAddress: 'atrium@larkspur.example',
  };
  return { messages, settings, stopServer };
}

test('delivers a message', async () => {
  const { messages, settings } = await startSmtpServer();

  await smtpMailer.sendMail(settings, MAIL);

  expect(messages).toEqual([
    {
      recipients: [MAIL.to],
      source: expect.stringMatching(/From: Larkspur <atrium@larkspur.example>.*Hello Maya/s),
    },
  ]);
});

test('a line break in a name or subject adds no header', async () => {
  const { messages, settings } = await startSmtpServer();
  const name = 'Larkspur\r\nBcc: other@larkspur.example';

  await smtpMailer.sendMail(settings, { ...MAIL, senderName: name, subject: name });

  expect(messages).toEqual([{ recipients: [MAIL.to], source: expect.not.stringMatching(/^Bcc:/m) }]);
});

test.each([
  { fault: 'a wrong password', change: { password: 'wrong' }, expected: /refused the user name or password/ },
  { fault: 'a missing login', change: { username: '' }, expected: /authentication required/i },
  {
    fault: 'a server without STARTTLS',
    change: { security: 'starttls' },
    expected: /did not accept STARTTLS/,
  },
  {
    fault: 'TLS on a plain port',
    change: { security: 'tls' },
    expected: /Check the port and the encryption/,
  },
  {
    fault: 'an untrusted certificate',
    change: { security: 'starttls' },
    options: { disabledCommands: [] },
    expected: /certificate/,
  },
  {
    fault: 'a refused sender',
    options: { onMailFrom: refuseAddress },
    expected: /refused the sender address/,
  },
  { fault: 'a refused recipient', options: { onRcptTo: refuseAddress }, expected: /refused the recipient/ },
])('explains $fault', async ({ change, options, expected }) => {
  const { settings } = await startSmtpServer(options);

  await expect(smtpMailer.sendMail({ ...settings, ...change }, MAIL)).rejects.toThrow(expected);
});

test('explains a server that is down', async () => {
  const { settings, stopServer } = await startSmtpServer();
  await stopServer();

  await expect(smtpMailer.sendMail(settings, MAIL)).rejects.toThrow(
    `Can't connect to 127.0.0.1 on port ${settings.port}`,
  );
});

test('the connection test sends a message to the administrator', async () => {
  const { messages, settings } = await startSmtpServer();
  const server = await startTestServer({ ports: { mailer: smtpMailer } });
  const { administrator } = await server.createWorkspace();

  const state = await administrator.sendRequest(testConnection, { name: mailerConnection.name, settings });

  expect(state.isWorking).toBe(true);
  expect(messages).toMatchObject([{ recipients: [administrator.email] }]);
});
