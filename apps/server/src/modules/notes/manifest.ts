import { notesDomain } from '@atrium/domain/notes/module';
import { noteKind } from '@atrium/domain/notes/rows';

import type { ServerModule } from '#platform/module';
import { defineShareNotifier } from '#platform/sharing/notifications';

import { handOverNotesListener } from './hand-over.ts';
import { reportFocusHandler } from './handlers.ts';

export const notesModule: ServerModule = {
  domain: notesDomain,
  migrations: new URL('./migrations/', import.meta.url),
  requests: [reportFocusHandler],
  jobs: [handOverNotesListener, defineShareNotifier(noteKind)],
};
