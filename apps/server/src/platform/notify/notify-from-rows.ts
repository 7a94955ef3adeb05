import type { RowReader } from '@atrium/domain/engine/row-reader';

import type { JobContext } from '../jobs/job.ts';
import { type Notification, sendNotifications } from './send-notifications.ts';

/** Sends what `build` makes of the current rows of `module`. `build` must be pure. */
export async function notifyFromRows(
  context: JobContext,
  module: string,
  build: (rows: RowReader) => Notification[],
): Promise<void> {
  const scope = { workspaceId: context.workspaceId, module };
  await sendNotifications(
    context,
    await context.platform.runTransaction(scope, (transaction) => transaction.read(build)),
  );
}
