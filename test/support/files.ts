import { createFolder, uploadFile } from '@atrium/domain/files/commands';

import { uploadAttachment } from './attachments.ts';

export function addFolder(person, name, folderId = null) {
  return person.createRow(createFolder, { name, folderId });
}

export async function addFile(person, name, { folderId = null, text = name, ...metadata } = {}) {
  const attachment = await uploadAttachment(person, { name, bytes: Buffer.from(text), ...metadata });
  return { id: await person.createRow(uploadFile, { folderId, attachment }), attachment };
}
