import { updateRow } from '@atrium/domain/engine/writes';
import { notesDomain } from '@atrium/domain/notes/module';
import { noteKind } from '@atrium/domain/notes/rows';

import type { ServerModule } from '#platform/module';
import { defineSharedRowHandOver } from '#platform/sharing/hand-over';
import { defineShareNotifier } from '#platform/sharing/notifications';

import { reportFocusHandler } from './presence.ts';

const handOverNotes = defineSharedRowHandOver(noteKind, (_rows, note, successorId) => [
  updateRow(noteKind, note.id, { ownerId: successorId }),
]);

export const notesModule: ServerModule = {
  domain: notesDomain,
  migrations: new URL('./migrations/', import.meta.url),
  requests: [reportFocusHandler],
  jobs: [handOverNotes, defineShareNotifier(noteKind)],
};
