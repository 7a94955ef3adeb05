import { z } from 'zod';

import { idField, timestampField, uncheckedId } from '../engine/fields.ts';
import { requireReadable } from '../engine/references.ts';
import { defineRequest } from '../engine/request.ts';
import { MS_PER_DAY } from '../engine/wall-clock.ts';
import { userKind } from '../organisation/rows.ts';
import { CALENDAR, eventTimeField, MAX_RANGE_DAYS } from './rows.ts';

export const MAX_BUSY_USER_COUNT = 50;

const MAX_BUSY_RANGE_DAYS = 31;

const rangeFields = { from: eventTimeField, to: eventTimeField };
const spanFields = { start: timestampField, end: timestampField };

function limitRange(maxDayCount: number): z.core.$ZodCheck<{ from: string; to: string }> {
  return z.refine(
    ({ from, to }) => from < to && Date.parse(to) - Date.parse(from) <= maxDayCount * MS_PER_DAY,
    {
      path: ['to'],
      error: `Use a time within ${maxDayCount} days after "from".`,
    },
  );
}

export const listEventOccurrences = defineRequest({
  name: 'event.listOccurrences',
  summary: "Lists the caller's events in a range of time, with each series expanded.",
  module: CALENDAR,
  level: 'read',
  input: z.strictObject(rangeFields).check(limitRange(MAX_RANGE_DAYS)),
  output: z.object({
    items: z.array(z.object({ eventId: idField, title: z.string(), isAllDay: z.boolean(), ...spanFields })),
  }),
});

export const listBusyTimes = defineRequest({
  name: 'event.listBusyTimes',
  summary: 'Lists when colleagues are busy, and nothing else of their events.',
  module: CALENDAR,
  level: 'read',
  input: z
    .strictObject({
      ...rangeFields,
      userIds: z.array(requireReadable(userKind)).max(MAX_BUSY_USER_COUNT),
      ignoredEventId: uncheckedId.optional().describe('An event of the caller that does not count.'),
    })
    .check(limitRange(MAX_BUSY_RANGE_DAYS)),
  output: z.object({ items: z.array(z.object({ userId: idField, ...spanFields })) }),
});
