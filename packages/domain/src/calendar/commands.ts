import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { toPatchShape } from '../engine/crud.ts';
import { newId } from '../engine/fields.ts';
import { ProblemError } from '../engine/problem.ts';
import { requireEditable, requireReadable } from '../engine/references.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { shiftTimestamp } from '../engine/wall-clock.ts';
import { insertRow, updateRow, type Write } from '../engine/writes.ts';
import { meetingKind } from '../meetings/rows.ts';
import { userKind, workspaceKind } from '../organisation/rows.ts';
import { applyChanges, buildException, buildLaterSeries, moveFirstStart, truncateSeries } from './changes.ts';
import {
  incrementSequence,
  listExceptions,
  planCancellation,
  planDeletion,
  planExceptionUpdates,
  planInsert,
  planNotices,
  planReplacement,
  planUpdate,
} from './plans.ts';
import {
  CALENDAR,
  type CalendarEvent,
  eventFields,
  eventKind,
  eventTimeField,
  getDurationMs,
  MAX_ATTENDEE_COUNT,
  responseField,
  timeZoneField,
} from './rows.ts';

export const SCOPES = ['this', 'later', 'all'] as const;

export type Scope = (typeof SCOPES)[number];

const fields = {
  ...eventFields,
  timeZone: timeZoneField.optional().describe("A new event gets the workspace's time zone by default."),
  attendeeIds: z.array(requireReadable(userKind)).max(MAX_ATTENDEE_COUNT).default([]),
  meetingId: requireEditable(meetingKind).nullable().default(null),
};

const occurrenceFields = {
  id: requireEditable(eventKind),
  occurrenceStart: eventTimeField,
  scope: z.enum(SCOPES),
};

function getSeries(rows: RowReader, id: string, occurrenceStart: string): CalendarEvent {
  const series = rows.get(eventKind, id);
  if (series.rule === null || series.excludedStarts.includes(occurrenceStart)) {
    throw new ProblemError('conflict', 'This event is no longer part of a series.');
  }
  return series;
}

function planExclusion(series: CalendarEvent, start: string): Write {
  return updateRow(eventKind, series.id, {
    ...incrementSequence(series),
    excludedStarts: [...series.excludedStarts, start].sort(),
  });
}

function planEventDeletion(rows: RowReader, event: CalendarEvent): Write[] {
  return [
    ...planCancellation(event),
    ...planDeletion(rows, [event, ...listExceptions(rows, event)], event.guestEmails),
  ];
}

export const eventCommands = {
  create: defineCommand({
    name: 'event.create',
    summary: 'Creates an event that the caller organises, and invites its attendees and guests.',
    module: CALENDAR,
    input: z.strictObject({ id: newId, ...fields }),
    apply({ input, viewer, rows }) {
      const event = {
        ...input,
        timeZone: input.timeZone ?? rows.get(workspaceKind, viewer.workspaceId).timeZone,
        organiserId: viewer.userId,
        organiserEmail: null,
        responses: {},
        addedStarts: [],
        excludedStarts: [],
        seriesId: null,
        originalStart: null,
        uid: input.id,
        sequence: 0,
      };
      return planInsert(applyChanges(event, {}));
    },
  }),

  update: defineCommand({
    name: 'event.update',
    summary: 'Changes the given fields of an event or a whole series.',
    module: CALENDAR,
    input: z.strictObject({ id: requireEditable(eventKind), ...toPatchShape(fields) }),
    apply: ({ input, rows }) => planUpdate(rows, rows.get(eventKind, input.id), input),
  }),

  delete: defineCommand({
    name: 'event.delete',
    summary: 'Deletes an event or a whole series.',
    module: CALENDAR,
    input: z.strictObject({ id: requireEditable(eventKind) }),
    apply: ({ input, rows }) => planEventDeletion(rows, rows.get(eventKind, input.id)),
  }),

  updateOccurrence: defineCommand({
    name: 'event.updateOccurrence',
    summary: 'Changes one occurrence of a series, and with it the later ones or all, as `scope` says.',
    module: CALENDAR,
    input: z.strictObject({
      ...occurrenceFields,
      newId,
      earlierCount: z
        .int()
        .min(0)
        .optional()
        .describe('To split a rule with COUNT: its number of earlier occurrences.'),
      ...toPatchShape(fields),
    }),
    apply({ input: { id, occurrenceStart, scope, newId: newEventId, earlierCount, ...changes }, rows }) {
      const series = getSeries(rows, id, occurrenceStart);
      const occurrence = buildException(series, occurrenceStart, newEventId);
      const exception = applyChanges(occurrence, {
        ...changes,
        rule: scope === 'this' ? changes.rule : null,
      });

      if (scope === 'this') {
        return [
          planExclusion(series, occurrenceStart),
          insertRow(eventKind, incrementSequence(exception)),
          ...planNotices(occurrence, exception),
        ];
      }
      if (scope === 'all' || occurrenceStart <= series.start) {
        // Of a series that stops repeating, the edited occurrence stays.
        const start =
          changes.rule === null ? exception.start : moveFirstStart(series, occurrenceStart, exception);
        return planUpdate(rows, series, {
          ...changes,
          start,
          end: shiftTimestamp(start, getDurationMs(exception)),
        });
      }

      const laterSeries = buildLaterSeries(series, occurrenceStart, newEventId, earlierCount);
      const changedSeries = applyChanges(laterSeries, changes);
      return [
        ...planReplacement(series, truncateSeries(series, occurrenceStart)),
        ...planInsert(changedSeries),
        ...planExceptionUpdates(rows, listExceptions(rows, series, occurrenceStart), {
          previous: laterSeries,
          next: changedSeries,
          changes,
        }),
      ];
    },
  }),

  deleteOccurrence: defineCommand({
    name: 'event.deleteOccurrence',
    summary: 'Deletes one occurrence of a series, and with it the later ones or all, as `scope` says.',
    module: CALENDAR,
    input: z.strictObject(occurrenceFields),
    apply({ input: { id, occurrenceStart, scope }, rows }) {
      const series = getSeries(rows, id, occurrenceStart);

      if (scope === 'this') {
        return [
          planExclusion(series, occurrenceStart),
          ...planCancellation(buildException(series, occurrenceStart, id)),
        ];
      }
      if (scope === 'all' || occurrenceStart <= series.start) return planEventDeletion(rows, series);

      return [
        ...planReplacement(series, truncateSeries(series, occurrenceStart)),
        ...planDeletion(rows, listExceptions(rows, series, occurrenceStart), series.guestEmails),
      ];
    },
  }),

  respond: defineCommand({
    name: 'event.respond',
    summary: "Sets the caller's answer to an event or a whole series.",
    module: CALENDAR,
    input: z.strictObject({ id: requireReadable(eventKind), response: responseField }),
    apply({ input, rows, viewer: { userId } }) {
      const event = rows.get(eventKind, input.id);

      return [event, ...listExceptions(rows, event)]
        .filter(({ organiserId, attendeeIds }) => organiserId === userId || attendeeIds.includes(userId))
        .map(({ id, responses }) =>
          updateRow(eventKind, id, { responses: { ...responses, [userId]: input.response } }),
        );
    },
  }),
};
