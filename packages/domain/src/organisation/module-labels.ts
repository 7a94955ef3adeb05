import { defineTranslations } from '../engine/i18n.ts';

/** Gives the name by which people know a module. */
export const getModuleLabel = defineTranslations<string>('modules', {
  chat: 'Chat',
  calls: 'Calls',
  meetings: 'Meetings',
  mail: 'Mail',
  calendar: 'Calendar',
  tasks: 'Tasks',
  contacts: 'Contacts',
  crm: 'CRM',
  files: 'Files',
  notes: 'Notes',
  assistant: 'Assistant',
});
