import { z } from 'zod';

import { attachmentSchema } from '../attachments/attachment.ts';
import { defineCommand } from '../engine/command.ts';
import { newId } from '../engine/fields.ts';
import { uploadFile } from './commands.ts';
import { FILES } from './rows.ts';
import { listItemsByName, resolveLocation } from './tree.ts';

const OPTIONAL_EXTENSION = /(\.[^.]+)?$/;

/** Never adds a version, because the file that already has the name may be shared with others. */
export const saveFileCopy = defineCommand({
  name: 'file.saveCopy',
  summary:
    "Saves a readable attachment as a new file at the caller's top level, numbered if its name is taken.",
  module: FILES,
  input: z.strictObject({ id: newId, attachment: attachmentSchema }),
  apply(context) {
    const { id, attachment } = context.input;
    const location = resolveLocation(context.rows, null, context.viewer.userId);
    const originalName = attachment.name.normalize('NFC');

    let name = originalName;
    for (let number = 2; listItemsByName(context.rows, location, name).length > 0; number += 1) {
      name = originalName.replace(OPTIONAL_EXTENSION, ` (${number})$1`);
    }
    return uploadFile.apply({
      ...context,
      input: { id, folderId: null, attachment: { ...attachment, name } },
    });
  },
});
