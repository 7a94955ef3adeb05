import { compareOccurrences, listOccurrences, type Occurrence } from '@atrium/domain/calendar/occurrences';
import { listBusyTimes, listEventOccurrences } from '@atrium/domain/calendar/requests';
import { eventKind, listParticipantIds } from '@atrium/domain/calendar/rows';
import { getUserKey } from '@atrium/domain/engine/access';
import { ProblemError } from '@atrium/domain/engine/problem';
import { sql } from 'kysely';

import { handleRequest, type RequestContext } from '#platform/commands/requests';
import { buildAudienceCondition } from '#platform/rows/conditions';
import { selectRecords } from '#platform/rows/select';

const MAX_OCCURRENCE_COUNT = 20_000;

interface Span {
  start: string;
  end: string;
}

async function selectOccurrences(
  { platform, viewer, input: { from, to } }: RequestContext<{ from: string; to: string }>,
  userIds: readonly string[],
): Promise<Occurrence[]> {
  const records = await platform.database.readSnapshot(viewer.workspaceId, (connection) =>
    selectRecords(
      connection,
      eventKind,
      sql`${buildAudienceCondition(userIds.map(getUserKey))}
        and (rule is not null or (rule is null and "end" >= ${from} and start < ${to}))`,
    ),
  );

  const occurrences: Occurrence[] = [];
  for (const { row } of records) {
    occurrences.push(...listOccurrences(row, from, to));
    if (occurrences.length > MAX_OCCURRENCE_COUNT) {
      throw new ProblemError('too_large', 'This range holds too many events. Ask for a shorter one.');
    }
  }
  return occurrences.sort(compareOccurrences);
}

/** Joins the spans that touch, so that not even the number of events shows. `spans` is ordered by start. */
function mergeSpans(spans: readonly Span[]): Span[] {
  const mergedSpans: Span[] = [];
  for (const { start, end } of spans) {
    const lastSpan = mergedSpans.at(-1);
    if (!lastSpan || lastSpan.end < start) mergedSpans.push({ start, end });
    else if (lastSpan.end < end) lastSpan.end = end;
  }
  return mergedSpans;
}

export const rangeHandlers = [
  handleRequest(listEventOccurrences, async (context) => {
    const occurrences = await selectOccurrences(context, [context.viewer.userId]);
    return {
      items: occurrences.map(({ event, start, end }) => ({
        eventId: event.id,
        title: event.title,
        isAllDay: event.isAllDay,
        start,
        end,
      })),
    };
  }),

  handleRequest(listBusyTimes, async (context) => {
    const { userIds, ignoredEventId } = context.input;
    const occurrences = (await selectOccurrences(context, userIds)).filter(
      ({ event }) =>
        !event.isAllDay && !(event.id === ignoredEventId && event.organiserId === context.viewer.userId),
    );

    return {
      items: userIds.flatMap((userId) =>
        mergeSpans(occurrences.filter(({ event }) => listParticipantIds(event).includes(userId))).map(
          (span) => ({ userId, ...span }),
        ),
      ),
    };
  }),
];
