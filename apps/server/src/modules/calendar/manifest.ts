import { calendarDomain } from '@atrium/domain/calendar/module';
import { findCurrentOccurrence } from '@atrium/domain/calendar/occurrences';
import { eventKind } from '@atrium/domain/calendar/rows';

import type { ServerModule } from '#platform/module';

import { followUpJobs, followUpSteps } from './follow-ups.ts';
import { handOverEventsListener } from './hand-over.ts';
import { rangeHandlers } from './handlers.ts';
import { eventImporter } from './importer.ts';
import { receiveCalendarPartsListener } from './incoming-mail.ts';
import { notifyAttendeesListener } from './notifications.ts';
import { outgoingMailJobs, replySteps } from './outgoing-mail.ts';

export const calendarModule: ServerModule = {
  domain: calendarDomain,
  migrations: new URL('./migrations/', import.meta.url),
  steps: [...followUpSteps, ...replySteps],
  requests: rangeHandlers,
  jobs: [
    ...followUpJobs,
    ...outgoingMailJobs,
    receiveCalendarPartsListener,
    notifyAttendeesListener,
    handOverEventsListener,
  ],
  afterRestore: { discardedJobs: outgoingMailJobs },
  recurrences: [{ kind: eventKind, findOccurrence: findCurrentOccurrence }],
  importers: [eventImporter],
};
