import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('crmOpportunity', {
  opportunity: 'Opportunity',
  newOpportunity: 'New opportunity',
  create: 'Create opportunity',
  edit: 'Edit opportunity',
  delete: 'Delete opportunity',
  deleteTitle: 'Delete this opportunity?',
  deleteMessage:
    '“{{title}}” and its history will be gone for everyone. To keep them, move it to Lost instead.',

  title: 'Title',
  company: 'Company',
  amount: 'Amount',
  amountHint: 'In {{currency}}',
  closeDate: 'Close date',
  closesOn: 'Closes {{date}}',
  stage: 'Stage',
  owner: 'Owner',
  description: 'Description',
  private: 'Private',
  privateHint: 'Only the owner and CRM admins see it.',
  visibleTo: 'Visible to',
  everyone: 'Everyone with CRM access',
  ownerAndAdmins: 'The owner and CRM admins',
  notSet: 'Not set',

  changeStage: 'Change stage',
  progress: 'Progress',
  stagePosition: 'Stage {{position}} of {{count}}',
  percent: '{{percent}}%',
  stageHistory: 'Stage history',
  today: 'Today, {{detail}}',

  contacts: 'Contacts',
  noContacts: 'No contacts yet',
  addContact: 'Add contact',
  removeContact: 'Remove {{name}}',
  contactRemoved: '{{name}} was removed.',
  undo: 'Undo',

  lastContact: 'Last contact',
  noContactYet: 'None yet',
  call: 'Call',
  mail: 'Mail',
  meeting: 'Meeting',
});
