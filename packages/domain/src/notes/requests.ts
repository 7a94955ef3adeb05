import { z } from 'zod';

import { defineRequest } from '../engine/request.ts';
import { NOTES } from './rows.ts';
import { focusSchema } from './signals.ts';

/** A request, because a relayed signal reaches one key and a note's audience has several. */
export const reportFocus = defineRequest({
  name: 'note.reportFocus',
  summary: "Tells the note's readers which block the caller is editing.",
  module: NOTES,
  input: focusSchema,
  output: z.object({}),
});
