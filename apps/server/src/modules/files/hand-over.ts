import { fileKind } from '@atrium/domain/files/rows';
import { listPathIds, relocateSubtree } from '@atrium/domain/files/tree';

import { defineSharedRowHandOver } from '#platform/sharing/hand-over';

/** The outermost shared items move to the successor's top level, so the private folders around them stay closed. */
export const handOverFilesListener = defineSharedRowHandOver(fileKind, (item, { rows, successorId }) => {
  const isInSharedFolder = listPathIds(rows, item.folderId).some((id) => rows.get(fileKind, id).isShared);
  if (isInSharedFolder || item.trashState !== 'none') return [];

  return relocateSubtree(rows, item, { folderId: null, ownerId: successorId });
});
