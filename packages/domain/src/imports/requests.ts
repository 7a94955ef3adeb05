import { z } from 'zod';

import { uncheckedId } from '../engine/fields.ts';
import { defineRequest } from '../engine/request.ts';
import { ORGANISATION } from '../organisation/rows.ts';
import { importProgressSchema } from './protocol.ts';

export const getImportProgress = defineRequest({
  name: 'import.getProgress',
  summary: "Tells how far one of the caller's imports has come, and gives its report once it has finished.",
  module: ORGANISATION,
  level: 'read',
  input: z.strictObject({ id: uncheckedId }),
  output: importProgressSchema,
});
