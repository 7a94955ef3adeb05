import type { RowChange } from '@atrium/domain/engine/change-set';
import type { Link } from '@atrium/domain/engine/kind';
import { linkSchema } from '@atrium/domain/search/requests';
import { chunk } from 'es-toolkit';
import { z } from 'zod';

import type { JobDefinition, QueuedJob } from '../jobs/definition.ts';
import { listTextAttachments } from './attachment-formats.ts';
import { affectsDocument } from './index-rows.ts';

const ROWS_PER_JOB = 50;

export const attachmentIndexJob: JobDefinition<Link[]> = {
  name: 'search.indexAttachments',
  payload: z.array(linkSchema),
  maxAttempts: 5,
  isSerial: true,
};

export function listAttachmentIndexJobs(changes: readonly RowChange[]): QueuedJob[] {
  const links = changes
    .filter(({ kind, next }) => next && listTextAttachments(kind, next.row).length > 0)
    .filter(({ kind, next }) => next && kind.getSearchText?.(next.row))
    .filter(affectsDocument)
    .map(({ kind, id }) => ({ kind: kind.name, id }));

  return chunk(links, ROWS_PER_JOB).map((payload) => ({ job: attachmentIndexJob, payload }));
}
