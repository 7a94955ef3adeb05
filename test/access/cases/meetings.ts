import { meetingCommands } from '@atrium/domain/meetings/commands';
import { meetingKind } from '@atrium/domain/meetings/rows';

export const cases = [
  {
    kind: meetingKind,
    audience: 'shared',
    async create({ owner, reader, secret }) {
      const id = await owner.createRow(meetingCommands.create, { title: secret, attendeeIds: [reader.id] });
      return {
        id,
        edit: (person) =>
          person.sendCommand(meetingCommands.update, { id, guestEmails: ['dana@northwind.example'] }),
        revoke: () => owner.sendCommand(meetingCommands.update, { id, attendeeIds: [] }),
      };
    },
  },
];
