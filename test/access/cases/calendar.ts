import { eventCommands } from '@atrium/domain/calendar/commands';
import { answerInvitation } from '@atrium/domain/calendar/invitation-commands';
import { eventKind, invitationKind } from '@atrium/domain/calendar/rows';

import { buildCalendarText, createEvent, GUEST, receiveCalendarText } from '../../support/calendar.ts';

export const cases = [
  {
    kind: eventKind,
    audience: 'shared',
    async create({ owner, reader, secret }) {
      const id = await createEvent(owner, { title: secret, attendeeIds: [reader.id] });
      return {
        id,
        edit: (person) => person.sendCommand(eventCommands.update, { id, location: 'Room 2' }),
        revoke: () => owner.sendCommand(eventCommands.update, { id, attendeeIds: [] }),
      };
    },
  },
  {
    kind: invitationKind,
    audience: 'owner',
    async create({ server, owner, secret }) {
      const lines = [
        'UID:visit',
        `SUMMARY:${secret}`,
        'DTSTART:21000316T080000Z',
        `ORGANIZER:mailto:${GUEST.email}`,
      ];
      const id = await receiveCalendarText(server, owner, buildCalendarText('REQUEST', lines));
      return { id, edit: (person) => person.sendCommand(answerInvitation, { id, response: 'accepted' }) };
    },
  },
];
