import { assistantFeature } from '#features/assistant/manifest.ts';
import { calendarFeature } from '#features/calendar/manifest.ts';
import { callsFeature } from '#features/calls/manifest.ts';
import { chatFeature } from '#features/chat/manifest.ts';
import { contactsFeature } from '#features/contacts/manifest.ts';
import { crmFeature, ticketsFeature } from '#features/crm/manifest.ts';
import { filesFeature } from '#features/files/manifest.ts';
import { hotkeysFeature } from '#features/hotkeys/manifest.ts';
import { mailFeature } from '#features/mail/manifest.ts';
import { meetingsFeature } from '#features/meetings/manifest.ts';
import { notesFeature } from '#features/notes/manifest.ts';
import { notificationsFeature } from '#features/notifications/manifest.ts';
import { presenceFeature } from '#features/presence/manifest.ts';
import { profilePhotoFeature } from '#features/profile-photo/manifest.ts';
import { remindersFeature } from '#features/reminders/manifest.ts';
import { searchFeature } from '#features/search/manifest.ts';
import { settingsFeature } from '#features/settings/manifest.ts';
import { tasksFeature } from '#features/tasks/manifest.ts';
import type { Feature } from '#platform/feature.ts';

/** In the order of the navigation. */
export const features: readonly Feature[] = [
  chatFeature,
  callsFeature,
  meetingsFeature,
  mailFeature,
  calendarFeature,
  tasksFeature,
  contactsFeature,
  crmFeature,
  ticketsFeature,
  filesFeature,
  notesFeature,
  assistantFeature,
  searchFeature,
  hotkeysFeature,
  profilePhotoFeature,
  presenceFeature,
  notificationsFeature,
  remindersFeature,
  settingsFeature,
];
