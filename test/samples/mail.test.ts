import { isEmailAddress } from '@atrium/domain/engine/addresses';
import { getAddressKey } from '@atrium/domain/mail/addresses';
import { sanitizeMailHtml } from '@atrium/server/modules/mail/mime/sanitize-html';
import { expect, test } from 'vitest';

import { connectTestMailbox, createMailClient, saveMailServers, waitForMail } from '../support/mail.ts';
import { startTestServer } from '../support/server.ts';
import { listSampleFiles } from './sample-files.ts';

const samples = [
  ...listSampleFiles('.eml'),
  ...listSampleFiles('.txt').filter(([path]) => path.includes('/messages/')),
];
const expectedByPath = new Map(
  listSampleFiles('.json').map(([path, content]) => [path.replace(/json$/, 'eml'), content]),
);

const server = await startTestServer();
const workspace = await server.createWorkspace();
const client = createMailClient(server.platform.ports.mailbox, workspace.maya);

// The time of arrival identifies each sample's row.
for (const [index, [, source]] of samples.entries()) {
  await client.appendMessages('INBOX', [source], { receivedAt: new Date(index).toISOString() });
}
await saveMailServers(workspace);
await connectTestMailbox(workspace.maya);

const messages = await waitForMail(workspace.maya, 'inbox', samples.length);
const results = messages.map((message) => [samples[Date.parse(message.receivedAt)][0], message]);
const comparisons = results
  .filter(([path]) => expectedByPath.has(path))
  .map(([path, message]) => [path, message, JSON.parse(expectedByPath.get(path))]);

const listAddresses = (entries) => entries.map(getAddressKey).filter(isEmailAddress);
const collapseSpace = (text) => text.replaceAll(/\s+/g, ' ').trim();
const findHeader = (expected, name) =>
  expected.parts[0].headers.find((header) => header.name === name)?.value;

/** Parsers differ in what they make of a mailbox without a domain, so those are not compared. */
function listExpectedAddresses(expected, name) {
  const { List = [], Group = [] } = findHeader(expected, name)?.Address ?? {};
  return [...List, ...Group.flatMap((group) => group.addresses)]
    .flatMap(({ address }) => address?.toLowerCase() ?? [])
    .filter(isEmailAddress);
}

test.each(results)('%s is stored whole', (_path, message) => {
  expect(message.isIncomplete).toBe(false);
});

test.each(comparisons)('%s has the expected headers', (_path, { subject, from, to }, expected) => {
  expect({ subject, from: listAddresses([from]), to: listAddresses(to) }).toEqual({
    subject: findHeader(expected, 'subject')?.Text ?? '',
    from: listExpectedAddresses(expected, 'from'),
    to: listExpectedAddresses(expected, 'to'),
  });
});

test.each(comparisons)('%s has the expected text', (_path, { text }, expected) => {
  const expectedTexts = expected.text_body
    .flatMap((index) => expected.parts[index].body.Text ?? [])
    .map(collapseSpace);

  expect(expectedTexts.filter((expectedText) => !collapseSpace(text).includes(expectedText))).toEqual([]);
});

test.each(listSampleFiles('.html'))('%s keeps its tables and media queries', (_path, content) => {
  const countLayoutMarkers = (html) =>
    html.replaceAll(/<!--.*?-->|\/\*.*?\*\//gs, '').match(/<table|<td|@media/g).length;

  expect(countLayoutMarkers(sanitizeMailHtml(String(content)))).toBe(countLayoutMarkers(String(content)));
});
