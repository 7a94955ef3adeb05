import { disableUser } from '@atrium/domain/organisation/commands';
import { setAvatar } from '@atrium/domain/organisation/profile-commands';
import { createPng, signDownloadUrl, uploadAttachment } from '@atrium/test/attachments';
import { startTestServer } from '@atrium/test/server';
import { parse as parseContentDisposition } from 'content-disposition';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

const server = await startTestServer();
const { maya, jonas, priya, administrator } = await server.createWorkspace();

async function publishFile(content, metadata = {}, reader = jonas) {
  const avatar = await uploadAttachment(maya, { bytes: Buffer.from(content), kind: 'image', ...metadata });
  await maya.sendCommand(setAvatar, { avatar });
  return signDownloadUrl(reader, avatar);
}

async function fetchImageMetadata(url) {
  return sharp(await (await fetch(url)).arrayBuffer()).metadata();
}

test.each([
  ['bytes=2-4', 206, 'bytes 2-4/10', '234'],
  ['bytes=7-', 206, 'bytes 7-9/10', '789'],
  ['bytes=-2', 206, 'bytes 8-9/10', '89'],
  ['bytes=10-', 416, 'bytes */10', ''],
  ['bytes=0-1,5-6', 200, null, '0123456789'],
])('Range: %s gets status %i', async (range, status, contentRange, body) => {
  const response = await fetch(await publishFile('0123456789'), { headers: { range } });

  expect([response.status, response.headers.get('content-range'), await response.text()]).toEqual([
    status,
    contentRange,
    body,
  ]);
});

test.each(['text/html', 'image/svg+xml', 'text/javascript', 'video/x+xml'])(
  '%s is served as an inert download',
  async (mime) => {
    const response = await fetch(await publishFile(SVG, { mime }));

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment;/),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  },
);

test.each(['тест.txt', '見積書 📎.pdf', 'Résumé "final"; 100%.doc'])('the name %s survives', async (name) => {
  const response = await fetch(await publishFile('text', { name }));

  expect(parseContentDisposition(response.headers.get('content-disposition')).parameters.filename).toBe(name);
});

test('a download URL expires', async () => {
  const url = await publishFile('text');
  server.clock.advance({ minutes: 16 });
  onTestFinished(() => server.clock.reset());

  expect((await fetch(url)).status).toBe(401);
});

test('a download URL stops working when its user is disabled', async () => {
  const url = await publishFile('text', {}, priya);

  await administrator.sendCommand(disableUser, { id: priya.id });

  expect(await (await fetch(url)).json()).toMatchObject({ code: 'account_disabled' });
});

test('a download token does not authorize an upload', async () => {
  const url = (await publishFile('text')).replace('/download?', '/upload?part=0&');

  expect((await fetch(url, { method: 'PUT', body: 'next' })).status).toBe(401);
});

test.each([
  ['large', 800, 400],
  ['small', 256, 256],
])('the %s thumbnail is %i by %i pixels', async (size, width, height) => {
  const url = await publishFile(await createPng(2000, 1000));

  expect(await fetchImageMetadata(`${url}&thumbnail=${size}`)).toMatchObject({
    format: 'webp',
    width,
    height,
  });
});

test('a thumbnail follows the EXIF orientation', async () => {
  const photo = await sharp(await createPng(200, 100))
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  expect(await fetchImageMetadata(`${await publishFile(photo)}&thumbnail=large`)).toMatchObject({
    width: 100,
    height: 200,
  });
});

test.each(['not an image', SVG])('%s has no thumbnail', async (content) => {
  const response = await fetch(`${await publishFile(content)}&thumbnail=large`);

  expect(await response.json()).toMatchObject({ code: 'not_found', detail: 'This file has no preview.' });
});
