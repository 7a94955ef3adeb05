import { z } from 'zod';

import { attachmentSchema } from '../attachments/attachment.ts';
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

export const setAvatar = defineCommand({
  name: 'user.setAvatar',
  summary: "Sets or removes the caller's profile photo.",
  module: ORGANISATION,
  input: z
    .strictObject({ avatar: attachmentSchema.nullable() })
    .refine(({ avatar }) => !avatar || avatar.kind === 'image', 'Choose a JPEG, PNG, WebP or GIF image.'),
  apply: ({ input, viewer }) => [updateRow(userKind, viewer.userId, input)],
});
