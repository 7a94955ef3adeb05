import { ticketCommands, ticketCommentCommands } from '@atrium/domain/crm/ticket-commands';
import type { Ticket } from '@atrium/domain/crm/ticket-rows';

import type { DemoContext } from '../context.ts';
import type { ContactKey } from '../customers.ts';
import type { PersonKey } from '../people.ts';
import { getTime } from '../times.ts';

interface TicketEntry
  extends Pick<Ticket, 'subject' | 'description'>, Partial<Pick<Ticket, 'status' | 'priority' | 'custom'>> {
  readonly requester: ContactKey;
  readonly assignee?: PersonKey;
  readonly comments?: readonly [author: PersonKey, body: string][];
}

/** Oldest first, one for each day. */
const TICKETS: TicketEntry[] = [
  {
    subject: 'Invoice has the old address',
    description: 'We moved in the autumn. Could you reissue the last invoice?',
    requester: 'wei',
    assignee: 'yuki',
    status: 'closed',
    priority: 'low',
  },
  {
    subject: 'Label printer skips every second label',
    description: 'It started after we changed the roll.',
    requester: 'greta',
    assignee: 'sam',
    status: 'solved',
    comments: [
      ['sam', 'Recalibrated the gap sensor over the phone. Greta printed fifty labels without a miss.'],
    ],
  },
  {
    subject: 'Add two users to the stock dashboard',
    description: 'Two new shift leads start next week.',
    requester: 'bram',
    assignee: 'yuki',
    status: 'pending',
    comments: [['yuki', 'Asked Bram for their names and e-mail addresses.']],
  },
  {
    subject: 'Kiosk restarts during check-in',
    description: 'The trial kiosk in the lobby restarted three times on Saturday.',
    requester: 'lena',
    assignee: 'maya',
    priority: 'high',
    comments: [['jonas', 'The log points at the power supply. A spare is in the post.']],
  },
  {
    subject: 'Weekly report is missing the north store',
    description: 'The other four stores are there.',
    requester: 'amara',
  },
  {
    subject: 'Scanner loses Wi-Fi at bay 4',
    description: 'Both trial scanners drop off the network near the bay 4 door.',
    requester: 'kofi',
    assignee: 'maya',
    custom: { serialNumber: 'SC-20418' },
    comments: [
      ['elena', 'The steel door shields that corner. We will add an access point during the rollout.'],
    ],
  },
  {
    subject: 'Cold store door sensor is offline',
    description:
      'The sensor on door 7 has sent nothing since the power cut. We check that door by hand every hour.',
    requester: 'owen',
    assignee: 'sam',
    priority: 'urgent',
    custom: { serialNumber: 'DS-77310' },
    comments: [
      ['sam', 'The gateway sees the other sensors, so the fault is in this unit.'],
      ['elena', 'A van passes Bluefen tomorrow morning. I have put a replacement on it.'],
      ['sam', 'Thank you. Owen will meet the driver at the gate.'],
    ],
  },
];

export async function seedTickets({ users, clock, getId }: DemoContext): Promise<void> {
  for (const [index, { requester, assignee, comments = [], ...fields }] of TICKETS.entries()) {
    clock.setTime(getTime(index - TICKETS.length, '09:40'));
    const ticketId = await users.sam.createRow(ticketCommands.create, {
      ...fields,
      requesterId: getId(requester),
      assigneeId: assignee && users[assignee].id,
    });

    for (const [author, body] of comments) {
      clock.advance({ minutes: 47 });
      await users[author].createRow(ticketCommentCommands.create, { ticketId, body });
    }
  }
}
