import { platformModules } from '#platform/manifest';
import type { ServerModule } from '#platform/module';

import { assistantModule } from './modules/assistant/manifest.ts';
import { calendarModule } from './modules/calendar/manifest.ts';
import { callsModule } from './modules/calls/manifest.ts';
import { chatModule } from './modules/chat/manifest.ts';
import { contactsModule } from './modules/contacts/manifest.ts';
import { crmModule } from './modules/crm/manifest.ts';
import { filesModule } from './modules/files/manifest.ts';
import { mailModule } from './modules/mail/manifest.ts';
import { meetingsModule } from './modules/meetings/manifest.ts';
import { notesModule } from './modules/notes/manifest.ts';
import { tasksModule } from './modules/tasks/manifest.ts';

export const serverModules: readonly ServerModule[] = [
  ...platformModules,
  chatModule,
  callsModule,
  meetingsModule,
  mailModule,
  calendarModule,
  tasksModule,
  contactsModule,
  crmModule,
  filesModule,
  notesModule,
  assistantModule,
];
