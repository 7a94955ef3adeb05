import { imapSmtpMailbox } from '@atrium/server/adapters/mailbox/imap-smtp-mailbox';
import { describe } from 'vitest';

import { defineMailContract } from '../../support/mail-contract.ts';
import { saveMailServers } from '../../support/mail.ts';
import { startTestServer } from '../../support/server.ts';
import { startMailServers } from './servers.ts';

const server = await startTestServer({ ports: { mailbox: imapSmtpMailbox } });

async function prepareWorkspace(dovecotConfiguration) {
  const { servers } = await startMailServers(dovecotConfiguration);
  const workspace = await server.createWorkspace();
  await saveMailServers(workspace, servers);
  return { server, workspace, servers };
}

const fullSetup = await prepareWorkspace();
const basicSetup = await prepareWorkspace('imap_capability = IMAP4rev1 IDLE');

describe('Dovecot', () => {
  defineMailContract(fullSetup);
});

describe('Dovecot without CONDSTORE, MOVE, UIDPLUS or LIST-STATUS', () => {
  defineMailContract(basicSetup);
});
