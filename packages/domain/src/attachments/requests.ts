import { z } from 'zod';

import { newId, uncheckedId } from '../engine/fields.ts';
import { defineRequest } from '../engine/request.ts';
import { ORGANISATION } from '../organisation/rows.ts';

export const SIGNED_URL_LIFETIME_SECONDS = 15 * 60;
export const MAX_SIGNED_URL_COUNT = 200;

/** The value of a download URL's `thumbnail` parameter. */
export const thumbnailSizeField = z.enum(['small', 'large']);

export type ThumbnailSize = z.output<typeof thumbnailSizeField>;

export const startUpload = defineRequest({
  name: 'upload.start',
  summary:
    'Starts or resumes an upload. PUT each part that it lists; an empty list means that it is complete.',
  module: ORGANISATION,
  input: z.strictObject({ id: newId, size: z.int().nonnegative() }),
  output: z.object({
    storageKey: z.string(),
    /** `url` is relative to the server, and `end` is exclusive. */
    missingParts: z.array(z.object({ url: z.string(), start: z.int(), end: z.int() })),
  }),
});

export const signDownloadUrls = defineRequest({
  name: 'attachment.signUrls',
  summary: "Returns a download URL per attachment id, in order. Each use checks the caller's access.",
  module: ORGANISATION,
  level: 'read',
  input: z.strictObject({ ids: z.array(uncheckedId).max(MAX_SIGNED_URL_COUNT) }),
  output: z.object({ urls: z.array(z.string()) }),
});
