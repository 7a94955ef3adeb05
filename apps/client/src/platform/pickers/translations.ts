import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('pickers', {
  search: 'Search',
  searchOrAdd: 'Search, or type a new name',
  create: 'Add “{{name}}”',
  clear: 'Clear selection',
  emptyTitle: 'Nothing found',
  emptyMessage: 'Check the spelling, or try fewer words.',
  emptyCreatableMessage: 'Type the full name to add it.',
});
