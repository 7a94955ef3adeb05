import type { Attachment } from '@atrium/domain/attachments/attachment';
import { type Call, callKind, CALLS, getRemoteNumber } from '@atrium/domain/calls/rows';
import { communicationLogged } from '@atrium/domain/contacts/events';
import { idField } from '@atrium/domain/engine/fields';
import { parseDialNumber } from '@atrium/domain/engine/normalize-address';
import { raiseEvent, upsertRow } from '@atrium/domain/engine/writes';
import { userKind, workspaceKind } from '@atrium/domain/organisation/rows';
import { chunk, isEqual, sortBy } from 'es-toolkit';
import { z } from 'zod';

import { defineJob } from '#platform/jobs/job';
import { sendNotifications } from '#platform/notify/send-notifications';
import type { WorkspaceContext } from '#platform/platform';
import type { Transaction } from '#platform/rows/transaction';
import { CALL_EVENT_TYPES, type CallEvent, type PbxClient } from '#ports/pbx';

import { applyEvent, getRecordId } from './apply-event.ts';
import { getCallerName } from './caller-name.ts';
import { t } from './translations.ts';
import { storeVoicemail } from './voicemail.ts';

const BATCH_SIZE = 100;

export const notifyMissedCallJob = defineJob({
  name: 'calls.notifyMissed',
  payload: z.object({
    id: idField,
    userId: idField,
    from: z.string(),
    status: z.enum(['missed', 'voicemail']),
  }),
  async run(context, { id, userId, from, status }) {
    const title = await getCallerName(context, userId, from);
    await sendNotifications(context, [
      { link: { kind: callKind.name, id }, title, text: t(status), recipients: [{ userId }] },
    ]);
  },
});

async function publishStatus(transaction: Transaction, call: Call): Promise<void> {
  const { id, userId, from, status, startedAt } = call;
  const address = getRemoteNumber(call);

  if (status === 'missed' || status === 'voicemail') {
    transaction.enqueueJob(notifyMissedCallJob, { id, userId, from, status });
  }
  if (status === 'active' && address !== '') {
    await transaction.write([
      raiseEvent(communicationLogged, { address, channel: 'call', userId, at: startedAt }),
    ]);
  }
}

async function recordEvent(
  transaction: Transaction,
  event: CallEvent,
  voicemail?: Attachment,
): Promise<void> {
  const { user, previous, country } = await transaction.read((rows) => ({
    // After a restore from a backup, the PBX can name a user who does not exist.
    user: rows.find(userKind, event.userId),
    previous: rows.find(callKind, getRecordId(event)),
    country: rows.get(workspaceKind, transaction.workspaceId).country,
  }));
  // A trunk can give the caller's number in national form, and search compares the E.164 form.
  const from = parseDialNumber(event.from, country) ?? event.from;
  const call = applyEvent(previous, { ...event, from }, voicemail);
  if (!user || !call || isEqual(call, previous)) return;

  await transaction.write([upsertRow(callKind, call)]);
  if (call.status !== previous?.status) await publishStatus(transaction, call);
}

/** Moves the PBX's stored events into the log. They are deleted only after the commit. */
export async function importCallEvents(
  context: WorkspaceContext,
  client: Pick<PbxClient, 'listCallEvents' | 'findRecording' | 'deleteCallEvents'>,
): Promise<void> {
  const events = sortBy(await client.listCallEvents(), [
    'at',
    (event) => CALL_EVENT_TYPES.indexOf(event.type),
  ]);

  for (const batch of chunk(events, BATCH_SIZE)) {
    const voicemails = new Map<CallEvent, Attachment | undefined>();
    for (const event of batch.filter(({ type }) => type === 'voicemail')) {
      const recording = await client.findRecording(event.callId);
      if (recording) voicemails.set(event, await storeVoicemail(context, recording));
    }

    await context.platform.runTransaction(
      { workspaceId: context.workspaceId, module: CALLS },
      async (transaction) => {
        for (const event of batch) await recordEvent(transaction, event, voicemails.get(event));
      },
    );
    await client.deleteCallEvents(batch);
  }
}
