import { z } from 'zod';

import { uncheckedId } from '../engine/fields.ts';
import { requireEditable } from '../engine/references.ts';
import { defineSignal } from '../engine/signal.ts';
import { noteKind, NOTES } from './rows.ts';

export const focusSchema = z.strictObject({
  noteId: requireEditable(noteKind),
  blockId: uncheckedId.nullable(),
});

export const focusSignal = defineSignal({ name: 'note.focus', module: NOTES, payload: focusSchema });
