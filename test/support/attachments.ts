import { buildAttachment } from '@atrium/domain/attachments/attachment';
import { signDownloadUrls, startUpload } from '@atrium/domain/attachments/requests';
import { createId } from '@atrium/domain/engine/ids';
import sharp from 'sharp';

export function createPng(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#2650cf' } })
    .png()
    .toBuffer();
}

export function putPart(person, { url, start, end }, bytes) {
  return fetch(`${person.api.serverUrl}${url}`, { method: 'PUT', body: bytes.subarray(start, end) });
}

/** Uploads through REST, and returns the attachment to pass to a command. */
export async function uploadAttachment(person, { bytes = Buffer.from('Minutes'), ...metadata } = {}) {
  const id = createId();
  const size = bytes.length;
  const { missingParts } = await person.api.sendRequest(startUpload, { id, size });

  for (const part of missingParts) {
    const response = await putPart(person, part, bytes);
    if (!response.ok) throw new Error(`Upload failed: ${await response.text()}`);
  }
  return buildAttachment(person.workspaceId, id, {
    name: 'minutes.txt',
    mime: 'text/plain',
    size,
    ...metadata,
  });
}

export async function uploadImage(person, { name = 'photo.png', width = 64, height = 48 } = {}) {
  return uploadAttachment(person, {
    bytes: await createPng(width, height),
    name,
    mime: 'image/png',
    width,
    height,
  });
}

export async function signDownloadUrl(person, attachment) {
  const { urls } = await person.api.sendRequest(signDownloadUrls, { ids: [attachment.id] });
  return `${person.api.serverUrl}${urls[0]}`;
}

/** Resolves to the bytes, or to `undefined` if `person` may not read them. */
export async function downloadAttachment(person, attachment) {
  const response = await fetch(await signDownloadUrl(person, attachment));
  if (response.status === 404) return undefined;
  if (!response.ok) throw new Error(`Download failed: ${await response.text()}`);

  return Buffer.from(await response.arrayBuffer());
}
