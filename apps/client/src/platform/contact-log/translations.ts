import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('contactLog', {
  contactLog: 'Contact log',
  emptyContactLog: 'Calls, mail and meetings in Atrium count as contact by themselves. Log any others here.',
  logContact: 'Log contact',
  channel: 'Kind of contact',
  call: 'Call',
  mail: 'Mail',
  meeting: 'Meeting',
  date: 'Date',
  futureDate: 'Choose today or an earlier date.',
  note: 'Note',
  expandNote: 'Show the whole note',
  deleteLog: 'Delete entry',
  deleteLogTitle: 'Delete this entry?',
  deleteLogMessage: 'Its note will be gone for everyone. The date of the last contact stays.',
  itemLogged: 'Logged.',
  undoLog: 'Undo',
});
