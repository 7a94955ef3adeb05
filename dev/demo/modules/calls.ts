import { createId } from '@atrium/domain/engine/ids';
import { shiftTimestamp } from '@atrium/domain/engine/wall-clock';
import { importCallEvents } from '@atrium/server/modules/calls/call-log';
import type { CallEvent } from '@atrium/server/ports/pbx';

import type { DemoContext } from '../context.ts';
import { type ContactKey, CONTACTS } from '../customers.ts';
import { PEOPLE, type PersonKey } from '../people.ts';
import { createVoiceClip } from '../sample-files.ts';
import { getRecentTime, getTime } from '../times.ts';

const EVENT_TYPES_BY_OUTCOME = {
  outgoing: ['placed', 'answered', 'ended'],
  incoming: ['received', 'answered', 'ended'],
  missed: ['received', 'missed'],
  voicemail: ['received', 'voicemail'],
} as const;

type CallEntry = [
  startedAt: string,
  person: PersonKey,
  outcome: keyof typeof EVENT_TYPES_BY_OUTCOME,
  remoteNumber: string,
  durationSeconds?: number,
];

function getPhone(contact: ContactKey): string {
  const [, , , phone] = CONTACTS[contact];
  return phone;
}

function listCalls(): CallEntry[] {
  return [
    [getRecentTime(87), 'maya', 'outgoing', getPhone('dana'), 372],
    [getRecentTime(114), 'maya', 'missed', '+12025550187'],
    [getRecentTime(262), 'maya', 'voicemail', getPhone('owen')],
    [getRecentTime(290), 'maya', 'incoming', PEOPLE.jonas.phoneExtension, 125],
    [getTime(-1, '10:05'), 'maya', 'incoming', getPhone('dana'), 700],
    [getTime(-2, '15:31'), 'maya', 'incoming', getPhone('ines'), 54],
    [getTime(-3, '11:48'), 'maya', 'outgoing', PEOPLE.priya.phoneExtension, 207],
    [getTime(-1, '09:31'), 'sam', 'incoming', getPhone('owen'), 318],
    [getTime(-6, '10:02'), 'sam', 'outgoing', getPhone('greta'), 846],
  ];
}

/** Reports each call as a PBX does. */
export async function seedCalls(context: DemoContext): Promise<void> {
  const events = listCalls().flatMap(([startedAt, person, outcome, remoteNumber, durationSeconds = 0]) => {
    const ownNumber = PEOPLE[person].phoneExtension;
    const [from, to] = outcome === 'outgoing' ? [ownNumber, remoteNumber] : [remoteNumber, ownNumber];
    const call = { callId: createId(), userId: context.users[person].id, from };

    return EVENT_TYPES_BY_OUTCOME[outcome].map((type): CallEvent => {
      const at = type === 'ended' ? shiftTimestamp(startedAt, durationSeconds * 1000) : startedAt;
      // The `to` of a missed call names a forwarding target.
      return { ...call, id: createId(), type, at, to: type === 'missed' ? '' : to };
    });
  });

  await importCallEvents(context, {
    listCallEvents: async () => events,
    findRecording: async () => createVoiceClip(11).content,
    deleteCallEvents: async () => {},
  });
}
