import type { PbxSettings } from '@atrium/domain/calls/connection';
import { getDigits } from '@atrium/domain/engine/addresses';
import { z } from 'zod';

import { CALL_EVENT_TYPES, type CallEvent } from '#ports/pbx';

import type { AmiConnection } from './ami.ts';
import { requestAri } from './ari.ts';
import { readFamily } from './astdb.ts';

const FAMILY = 'atrium/events';

/** The fields that the dialplan's `atrium-log` joins with `&`. */
const fieldsSchema = z.tuple([
  z.coerce.number(),
  z.enum(CALL_EVENT_TYPES),
  z.string(),
  z.uuid(),
  z.string(),
  z.string(),
]);

export function getRecordingPath(callId: string): string {
  return `recordings/stored/atrium-${getDigits(callId)}`;
}

/** Leaves out malformed entries, so that one cannot block the log. */
export async function listCallEvents(ami: AmiConnection): Promise<CallEvent[]> {
  return [...(await readFamily(ami, FAMILY))].flatMap(([id, value]) => {
    const { data: fields } = fieldsSchema.safeParse(value.split('&'));
    if (!fields) return [];

    const [epochMs, type, callId, userId, from, to] = fields;
    return { id, type, callId, userId, from, to, at: new Date(epochMs).toISOString() };
  });
}

export async function deleteCallEvents(
  ami: AmiConnection,
  settings: PbxSettings,
  events: readonly CallEvent[],
): Promise<void> {
  for (const { id, type, callId } of events) {
    if (type === 'voicemail') await requestAri(settings, 'DELETE', getRecordingPath(callId));
    await ami.sendAction('DBDel', { Family: FAMILY, Key: id });
  }
}
