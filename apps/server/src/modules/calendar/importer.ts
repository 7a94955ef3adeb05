import { setImmediate } from 'node:timers/promises';

import { mergeEvents } from '@atrium/domain/calendar/copies';
import { type CalendarEvent, eventKind } from '@atrium/domain/calendar/rows';
import { createId } from '@atrium/domain/engine/ids';
import { ProblemError } from '@atrium/domain/engine/problem';
import { insertRow, updateRow } from '@atrium/domain/engine/writes';
import { userKind, workspaceKind } from '@atrium/domain/organisation/rows';
import { groupBy, isEqual } from 'es-toolkit';
import { sql } from 'kysely';

import type { ImportAction, ImportCaller, ImportEntry, Importer } from '#platform/imports/importer';
import { buildAudienceCondition } from '#platform/rows/conditions';
import { readRows } from '#platform/rows/read-rows';
import { selectRecords } from '#platform/rows/select';
import { parseInSubprocess } from '#platform/subprocess';

import { scheduleFollowUps } from './follow-ups.ts';
import { generateCalendar } from './ics/format.ts';
import type { CalendarEntry, CalendarFile, ParsedCalendar } from './ics/parse.ts';

export function parseCalendarFile(input: CalendarFile): Promise<ParsedCalendar> {
  return parseInSubprocess(new URL('./ics/calendar.process.ts', import.meta.url), input);
}

/** The prefix keeps a `uid` such as `__proto__` from naming a property of `Object`. */
function getUidKey(uid: string | undefined): string {
  return `uid:${uid}`;
}

/** It writes rows and runs no command, so that an import mails no guest. */
function createEntry(
  { viewer }: ImportCaller,
  { position, events, refusal }: CalendarEntry,
  storedIds: readonly string[],
): ImportEntry {
  return {
    row: position,
    listLinks: () => storedIds.map((id) => ({ kind: eventKind.name, id })),
    planWrites(rows) {
      if (refusal !== undefined) throw new ProblemError('invalid_input', refusal);

      const readableEvents = storedIds.flatMap((id) => rows.find(eventKind, id) ?? []);
      const storedEvents = readableEvents.filter((event) => event.organiserId === viewer.userId);
      if (readableEvents.length > 0 && storedEvents.length === 0) {
        return { outcome: 'unchanged', actions: [] };
      }

      const { email } = rows.get(userKind, viewer.userId);
      const incomingEvents = events.map((event) =>
        event.organiserEmail === email ? { ...event, organiserEmail: null } : event,
      );
      const storedById = new Map(storedEvents.map((event) => [event.id, event]));
      const changedEvents = mergeEvents(rows, {
        ownerId: viewer.userId,
        incomingEvents,
        storedEvents,
        createEventId: createId,
      }).filter((event) => !isEqual(event, storedById.get(event.id)));
      if (changedEvents.length === 0) return { outcome: 'unchanged', actions: [] };

      const storeEvents: ImportAction = async ({ transaction }) => {
        await transaction.write(
          changedEvents.map((event) =>
            storedById.has(event.id) ? updateRow(eventKind, event.id, event) : insertRow(eventKind, event),
          ),
        );
        await scheduleFollowUps(transaction, changedEvents);
      };
      return { outcome: storedEvents.length > 0 ? 'updated' : 'created', actions: [storeEvents] };
    },
  };
}

async function exportCalendar({ platform, viewer }: ImportCaller): Promise<string> {
  const [eventRecords, userRecords] = await platform.database.readSnapshot(viewer.workspaceId, (connection) =>
    Promise.all([
      selectRecords(connection, eventKind, buildAudienceCondition(viewer.keys)),
      selectRecords(connection, userKind, sql`true`),
    ]),
  );
  const events: CalendarEvent[] = eventRecords.map((record) => record.row);
  const usersById = new Map(userRecords.map(({ row }) => [row.id, row]));
  const now = platform.ports.getCurrentTime().toISOString();

  let file = '';
  for (const component of generateCalendar(events, { now, findUser: (id) => usersById.get(id) })) {
    file += component;
    // A large calendar would otherwise block the event loop.
    await setImmediate();
  }
  return file;
}

export const eventImporter: Importer = {
  kind: eventKind,
  exporter: { extension: 'ics', mime: 'text/calendar', buildFile: exportCalendar },

  async parseFile(caller, file) {
    const { platform, viewer } = caller;
    const { workspaceId } = viewer;
    const { timeZone } = await readRows({ platform, workspaceId }, (rows) =>
      rows.get(workspaceKind, workspaceId),
    );
    const { entries, notes } = await parseCalendarFile({ file, timeZone, isImport: true });

    return {
      preview: { rowCount: entries.length, columns: [], fields: [], notes },
      async planImport() {
        const storedRows = await platform.database.queryWorkspace(
          workspaceId,
          sql<{
            id: string;
            uid: string;
          }>`select id, uid from events where ${buildAudienceCondition(viewer.keys)}`,
        );
        const rowsByUid = groupBy(storedRows, (row) => getUidKey(row.uid));
        const listStoredIds = ({ events }: CalendarEntry): string[] =>
          (rowsByUid[getUidKey(events[0]?.uid)] ?? []).map((row) => row.id);

        return { entries: entries.map((entry) => createEntry(caller, entry, listStoredIds(entry))), notes };
      },
    };
  },
};
