import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('board', {
  addTo: 'Add to {{column}}',
  move: 'Move {{title}}',
  moveDown: 'Move down',
  moveTo: 'Move to {{column}}',
  moveToTop: 'Move to top',
  moveUp: 'Move up',
});
