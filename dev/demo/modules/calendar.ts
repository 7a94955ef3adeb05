import { eventCommands } from '@atrium/domain/calendar/commands';
import { meetingCommands } from '@atrium/domain/meetings/commands';

import type { DemoContext } from '../context.ts';
import type { PersonKey } from '../people.ts';
import { getDate, getMondayOffset, getTime } from '../times.ts';

type EventEntry = [
  title: string,
  day: number,
  start: string,
  end: string,
  people: [organiser: PersonKey, ...attendees: PersonKey[]],
  rule?: string,
];

const WEEKLY = 'FREQ=WEEKLY';
const MAX_RESPONSE_COUNT = 3;

/** `day` counts from this week's Monday. */
const WEEK_EVENTS: EventEntry[] = [
  ['Stand-up', 0, '09:00', '09:30', ['priya', 'maya', 'jonas', 'sam'], `${WEEKLY};BYDAY=MO,TU,WE,TH,FR`],
  ['Lunch', 0, '12:30', '13:00', ['maya']],
  ['Focus time', 0, '14:30', '16:30', ['maya'], WEEKLY],
  ['Sam 1:1', 0, '15:00', '16:00', ['maya', 'sam'], WEEKLY],
  ['Oakmere site visit', 1, '10:00', '12:00', ['priya', 'maya', 'elena']],
  ['Quillby kickoff', 1, '14:30', '15:30', ['tomas', 'maya']],
  ['Expenses', 1, '16:30', '17:00', ['maya']],
  ['Scanner demo', 2, '11:00', '12:00', ['maya', 'jonas']],
  ['Hiring panel', 2, '14:00', '15:30', ['noor', 'maya', 'jonas']],
  ['East depot survey', 3, '10:30', '12:30', ['jonas', 'maya', 'elena']],
  ['Quote review', 3, '15:00', '16:00', ['priya', 'maya']],
  ['Pipeline review', 4, '10:00', '11:30', ['priya', 'maya', 'jonas', 'tomas'], WEEKLY],
  ['Team lunch', 4, '12:30', '13:30', ['noor', 'maya', 'sam', 'yuki', 'ravi'], WEEKLY],
];

/** Each has a meeting link. `day` counts from today, so that they are still ahead. */
const MEETINGS: EventEntry[] = [
  ['Rollout planning', 0, '16:00', '17:00', ['maya', 'jonas', 'priya', 'elena']],
  ['Northwind contract', 3, '13:30', '14:15', ['maya', 'priya']],
  ['Haldwick renewal', 4, '10:30', '11:30', ['priya', 'maya']],
  [
    'All hands',
    7,
    '15:00',
    '16:00',
    ['noor', 'maya', 'priya', 'jonas', 'tomas', 'sam', 'yuki', 'elena', 'ravi'],
  ],
];

async function createEvent(
  { users }: DemoContext,
  [title, day, startTime, endTime, [organiser, ...attendees], rule]: EventEntry,
  { firstDay = 0, hasMeeting = false },
): Promise<void> {
  const id = await users[organiser].createRow(eventCommands.create, {
    title,
    rule,
    start: getTime(firstDay + day, startTime),
    end: getTime(firstDay + day, endTime),
    attendeeIds: attendees.map((person) => users[person].id),
    meetingId: hasMeeting ? await users[organiser].createRow(meetingCommands.create, { title }) : null,
  });

  await Promise.all(
    attendees
      .slice(0, MAX_RESPONSE_COUNT)
      .map((person) => users[person].api.sendCommand(eventCommands.respond, { id, response: 'accepted' })),
  );
}

export async function seedCalendar(context: DemoContext): Promise<void> {
  const firstDay = getMondayOffset();

  for (const entry of WEEK_EVENTS) await createEvent(context, entry, { firstDay });
  for (const entry of MEETINGS) await createEvent(context, entry, { hasMeeting: true });
  await context.users.tomas.createRow(eventCommands.create, {
    title: 'Logistics fair',
    location: 'Hall 2, stand 14',
    isAllDay: true,
    start: `${getDate(firstDay + 9)}T00:00:00Z`,
    end: `${getDate(firstDay + 11)}T00:00:00Z`,
    attendeeIds: [context.users.maya.id],
  });
}
