import { z } from 'zod';

import { requireEditable, uncheckedId } from '../engine/references.ts';
import { defineRequest } from '../engine/request.ts';
import { defineSignal } from '../engine/signal.ts';
import { noteKind, NOTES } from './rows.ts';

const focusSchema = z.strictObject({ noteId: requireEditable(noteKind), blockId: uncheckedId.nullable() });

/** A request, because a relayed signal reaches one key and a note's audience has several. */
export const reportFocus = defineRequest({
  name: 'note.reportFocus',
  summary: "Tells the note's readers which block the caller is editing.",
  module: NOTES,
  input: focusSchema,
  output: z.object({}),
});

export const focusSignal = defineSignal({ name: 'note.focus', module: NOTES, payload: focusSchema });
