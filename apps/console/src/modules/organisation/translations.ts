import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('organisation', {
  people: 'People',
  peopleDescription: 'Everyone who can sign in to this workspace.',
  addPerson: 'Add person',
  createAccount: 'Create account',
  name: 'Name',
  email: 'E-mail',
  firstPassword: 'First password',
  status: 'Status',
  actions: 'Actions',
  active: 'Active',
  disabled: 'Disabled',
  disable: 'Disable',
  enable: 'Enable',
  disableTitle: 'Disable {{name}}?',
  disableMessage: 'They are signed out everywhere and their devices are cleared. Their history stays.',
  modules: 'Modules',
  modulesDescription: 'A module that is off disappears from the app at once. Its data stays.',
});
