import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { updateRow } from '../engine/writes.ts';
import { ORGANISATION, userFields, userKind } from './rows.ts';

export const updateProfile = defineCommand({
  name: 'user.updateProfile',
  summary: "Changes the caller's own name or title.",
  module: ORGANISATION,
  input: z.strictObject({ name: userFields.name, title: userFields.title.unwrap() }).partial(),
  apply: ({ input, viewer }) => [updateRow(userKind, viewer.userId, input)],
});
