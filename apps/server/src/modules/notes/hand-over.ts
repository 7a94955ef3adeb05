import { updateRow } from '@atrium/domain/engine/writes';
import { noteKind } from '@atrium/domain/notes/rows';

import { defineSharedRowHandOver } from '#platform/sharing/hand-over';

export const handOverNotesListener = defineSharedRowHandOver(noteKind, ({ id }, { successorId }) => [
  updateRow(noteKind, id, { ownerId: successorId }),
]);
