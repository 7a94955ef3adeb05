import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('sharing', {
  title: 'Share {{name}}',
  addPerson: 'Add a person',
  addTeam: 'Add a team',
  owner: 'Owner',
  view: 'Can view',
  edit: 'Can edit',
  none: 'Remove access',
  accessOf: 'Access of {{name}}',
  inherited: '{{level}}, through a folder',
  readOnly: 'Only people who can edit this can change who has access.',
});
