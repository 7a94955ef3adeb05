import { updateRow } from '@atrium/domain/engine/writes';
import { noteKind } from '@atrium/domain/notes/rows';

import { defineSharedRowHandOver } from '#platform/sharing/hand-over';

export const handOverNotes = defineSharedRowHandOver(noteKind, ({ id }, { successorId }) => [
  updateRow(noteKind, id, { ownerId: successorId }),
]);
