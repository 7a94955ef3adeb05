import { renameFile, restoreVersion, shareFile, uploadFile } from '@atrium/domain/files/commands';
import { fileKind, fileVersionKind } from '@atrium/domain/files/rows';

import { addFile, addFolder } from '../../support/files.ts';

async function createFileInSharedFolder({ owner, reader, secret, attachment }) {
  const folderId = await addFolder(owner, attachment.id);
  const setLevel = (level) => owner.sendCommand(shareFile, { id: folderId, granteeId: reader.id, level });
  const id = await owner.createRow(uploadFile, { folderId, attachment: { ...attachment, name: secret } });
  await setLevel('edit');

  return {
    id,
    folderId,
    edit: (person) => person.sendCommand(renameFile, { id, name: 'Renamed' }),
    revoke: () => setLevel('none'),
  };
}

async function createOldVersion(scenario) {
  const file = await createFileInSharedFolder(scenario);
  await addFile(scenario.owner, scenario.secret, { folderId: file.folderId });

  const [{ id }] = await scenario.owner.listRows(fileVersionKind, { fileId: file.id, n: 1 });
  return { ...file, id, edit: (person) => person.createRow(restoreVersion, { versionId: id }) };
}

export const cases = [
  { kind: fileKind, audience: 'shared', create: createFileInSharedFolder },
  { kind: fileVersionKind, audience: 'shared', create: createOldVersion },
];
