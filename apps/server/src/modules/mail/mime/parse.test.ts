import { buildMailSource } from '@atrium/test/mail-source';
import { expect, test } from 'vitest';

import { parseMessage } from './parse.ts';

const parseSource = (source) => parseMessage(Buffer.from(source));

test.each([
  ['ISO-8859-1', 'it=B9s fine', 'it¹s fine'],
  ['windows-1252', 'it=92s 5 =80', 'it’s 5 €'],
])('quoted-printable %s text is read whole', async (charset, body, expectedText) => {
  const headers = `Content-Type: text/plain; charset=${charset}\r\nContent-Transfer-Encoding: quoted-printable`;

  expect(await parseSource(`${headers}\r\n\r\n${body}`)).toMatchObject({ text: expectedText, html: '' });
});

test('an inline image refers to its attachment', async () => {
  const attachments = [{ filename: 'logo.png', cid: 'logo@northwind', content: 'PNG' }];

  const { html, parts } = await parseSource(
    await buildMailSource({ html: '<img src="cid:logo@northwind">', attachments }),
  );

  expect(html).toContain(`<img data-attachment-id="${parts[0].id}"`);
});

test('a message that is nested too deeply keeps its headers', async () => {
  const parts = Array.from(
    { length: 2000 },
    (_, depth) => `Content-Type: multipart/mixed; boundary=b${depth}x\r\n\r\n--b${depth}x\r\n`,
  );

  expect(await parseSource(`Subject: Deep\r\n${parts.join('')}`)).toMatchObject({
    subject: 'Deep',
    isIncomplete: true,
  });
});

test.each([
  ['elements', `${'<div>'.repeat(5000)}Text`],
  ['CSS blocks', `<style>${'@media x{'.repeat(20_000)}</style>`],
  ['CSS functions', `<p style="width:${'calc('.repeat(2500)}">Text</p>`],
])('deeply nested %s do not fail the message', async (_name, html) => {
  expect(await parseSource(`Subject: Deep\r\nContent-Type: text/html\r\n\r\n${html}`)).toMatchObject({
    subject: 'Deep',
  });
});

test('bytes that are no message yield an empty one', async () => {
  expect(await parseSource([0, 255, 254, 0])).toMatchObject({ from: '', subject: '', parts: [] });
});
