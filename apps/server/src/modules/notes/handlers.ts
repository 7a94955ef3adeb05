import { reportFocus } from '@atrium/domain/notes/requests';
import { noteKind } from '@atrium/domain/notes/rows';
import { focusSignal } from '@atrium/domain/notes/signals';

import { handleRequest } from '#platform/commands/requests';
import { selectRecordsByField } from '#platform/rows/select';

export const reportFocusHandler = handleRequest(reportFocus, async ({ platform, viewer, input }) => {
  const { workspaceId, userId: senderId } = viewer;
  const [note] = await platform.database.readSnapshot(workspaceId, (connection) =>
    selectRecordsByField(connection, noteKind, 'id', [input.noteId]),
  );

  for (const key of note?.audience ?? []) {
    await platform.feed.sendSignal({ workspaceId, key, senderId }, focusSignal, input);
  }
  return {};
});
