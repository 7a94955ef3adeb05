import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { updateRow } from '../engine/writes.ts';
import { ORGANISATION, userKind } from '../organisation/rows.ts';
import { attachmentSchema } from './attachment.ts';

export const setAvatar = defineCommand({
  name: 'user.setAvatar',
  summary: "Sets or removes the caller's profile photo.",
  module: ORGANISATION,
  input: z
    .strictObject({ avatar: attachmentSchema.nullable() })
    .refine(({ avatar }) => !avatar || avatar.kind === 'image', 'Choose a JPEG, PNG, WebP or GIF image.'),
  apply: ({ input, viewer }) => [updateRow(userKind, viewer.userId, input)],
});
