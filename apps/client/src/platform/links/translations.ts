import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('links', {
  created: 'Created “{{title}}”.',
  copyLink: 'Copy link',
  open: 'Open',
});
