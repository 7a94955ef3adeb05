import type { DomainEvent } from '@atrium/domain/engine/event';
import type { RowReader } from '@atrium/domain/engine/row-reader';

import { defineListener, type Job } from '../jobs/job.ts';
import type { WorkspaceContext } from '../platform.ts';
import { readRows } from '../rows/read-rows.ts';
import { type Notification, sendNotifications } from './send-notifications.ts';

/** Sends what `buildNotifications` makes of the current rows. It must be pure. */
export async function notifyFromRows(
  context: WorkspaceContext,
  buildNotifications: (rows: RowReader) => Notification[],
): Promise<void> {
  await sendNotifications(context, await readRows(context, buildNotifications));
}

/** A listener that calls `notifyFromRows` for each `event`. */
export function defineNotifier<TPayload>(
  name: string,
  event: DomainEvent<TPayload>,
  buildNotifications: (rows: RowReader, payload: TPayload) => Notification | Notification[],
): Job<TPayload[]> {
  return defineListener(name, event, (context, payloads) =>
    notifyFromRows(context, (rows) => payloads.flatMap((payload) => buildNotifications(rows, payload))),
  );
}
