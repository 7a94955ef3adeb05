import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('crm', {
  stages: 'Pipeline stages',
  stagesDescription:
    'The columns of the sales pipeline, in order. The last one counts as won. Lost is always there, outside this order.',
  stageName: 'Stage {{position}}',
  moveUp: 'Move {{name}} up',
  moveDown: 'Move {{name}} down',
  remove: 'Remove {{name}}',
  removeTitle: 'Remove {{name}}?',
  removeStage: 'Remove stage',
  target: 'Move its cards to',
  targetRequired: 'Choose where its cards go.',
  removedStage: '{{name}} will be removed, and its cards will move to {{target}}.',
  addStage: 'Add stage',
  save: 'Save stages',
  discard: 'Discard changes',
  saved: 'The stages were saved.',
});
