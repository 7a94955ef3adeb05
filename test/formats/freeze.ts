/** `npm run freeze-format -- N` writes what today's server and devices store to test/formats/N. */
import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';

import { sendMessage } from '@atrium/domain/chat/message-commands';
import { createId } from '@atrium/domain/engine/ids';
import { taskCommands } from '@atrium/domain/tasks/commands';

import { runStatement } from '../../dev/postgres.ts';
import { uploadAttachment } from '../support/attachments.ts';
import { createEvent } from '../support/calendar.ts';
import { createGroup, dispatchMessage, postMessage } from '../support/chat.ts';
import { openTestDevice } from '../support/device.ts';
import setUpTemplateDatabase from '../support/global-setup.ts';
import { connectTestMailbox, MAILBOX_PASSWORD, saveMailServers } from '../support/mail.ts';
import { openTestServer } from '../support/open-server.ts';
import { populateWorkspace } from '../support/populate.ts';
import { PASSWORD } from '../support/settings.ts';
import { connectMailer, setUpTwoStep } from '../support/sign-in.ts';
import { DEVICE_ENGINES } from './device-dumps.ts';
import { dumpDatabase, dumpFiles } from './server-dumps.ts';

const TEXT = `Réunion à 東京 🙂 "it's" \\`;

const [formatVersion] = process.argv.slice(2);
assert.match(formatVersion ?? '', /^\d+$/, 'Usage: npm run freeze-format -- <number>');
const outputDirectory = new URL(`${formatVersion}/`, import.meta.url);

const writeFixture = (name, text) => writeFile(new URL(name, outputDirectory), text);
const describePerson = ({ id, email, workspaceId }) => ({ id, email, workspaceId });

async function addServerData(server, workspace) {
  const { maya, jonas, priya } = workspace;
  await connectMailer(workspace, { password: MAILBOX_PASSWORD });
  await saveMailServers(workspace);
  await connectTestMailbox(priya);
  const { key: twoStepKey } = await setUpTwoStep(server, priya);
  await createEvent(maya, { rule: 'FREQ=WEEKLY;COUNT=5', reminderMin: 10 });
  await maya.createRow(taskCommands.create, { title: TEXT, reminderAt: '2100-01-01T00:00:00Z' });

  const attachment = await uploadAttachment(maya, { bytes: Buffer.from(TEXT) });
  const conversationId = await createGroup(maya, [jonas]);
  const messageId = await postMessage(maya, conversationId, `Scanners ${TEXT}`, {
    attachments: [attachment],
  });
  await populateWorkspace(server, workspace);
  return { twoStepKey, attachment, conversationId, search: { q: 'scanners', id: messageId } };
}

/** Returns the files that wait for upload, as text by id. */
async function freezeDevice(server, person, conversationId, { fileName, openDatabase }) {
  const { storage, createDump } = await openDatabase();
  const device = await openTestDevice(server, person, { storage });
  await device.synchronize();
  device.setOnline(false);

  const bytes = Buffer.from(TEXT);
  const attachment = await device.client.stageFile(bytes, { name: 'notes.txt', size: bytes.length });
  device.client.setLocalValue('draft/sample', TEXT);
  await dispatchMessage(device, conversationId, TEXT);
  await device.dispatch(sendMessage, {
    id: createId(),
    conversationId,
    body: TEXT,
    attachments: [attachment],
  });
  await device.close();

  await writeFixture(fileName, await createDump());
  return { [attachment.id]: TEXT };
}

async function freezeFormat(server) {
  const { registry, settings } = server.platform;
  const workspace = await server.createWorkspace();
  const { maya, priya } = workspace;
  const { conversationId, ...samples } = await addServerData(server, workspace);

  const stagedFiles = {};
  for (const engine of DEVICE_ENGINES) {
    Object.assign(stagedFiles, await freezeDevice(server, maya, conversationId, engine));
  }

  const rowLines = [];
  for (const kind of registry.kinds) {
    const rows = await maya.listRows(kind, { sort: 'id' });
    assert(rows.length > 0, `The workspace has no row of kind ${kind.name}`);
    rowLines.push(`"${kind.name}": ${JSON.stringify(rows)}`);
  }
  await server.close();

  const manifest = {
    ...samples,
    frozenAt: server.clock.getCurrentTime(),
    secretKey: settings.secretKey,
    password: PASSWORD,
    storedPassword: MAILBOX_PASSWORD,
    text: TEXT,
    owner: describePerson(maya),
    refreshToken: await maya.tokenStore.readToken(),
    colleague: describePerson(priya),
    stagedFiles,
    jobs: await runStatement(
      server.databaseUrl,
      'select task_identifier as name, payload from graphile_worker.jobs join graphile_worker._private_jobs using (id)',
    ),
    files: await dumpFiles(settings.dataDirectory),
  };
  await writeFixture('manifest.json', `${JSON.stringify(manifest, null, 2)}\n`);
  await writeFixture('rows.json', `{\n${rowLines.join(',\n')}\n}\n`);
  await writeFixture('database.sql', await dumpDatabase(server.databaseUrl));
}

await mkdir(outputDirectory, { recursive: true });
const tearDown = await setUpTemplateDatabase();
const testServer = await openTestServer();
try {
  await freezeFormat(testServer);
} finally {
  await testServer.close();
  await tearDown();
}
