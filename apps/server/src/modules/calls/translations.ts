import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('callAlerts', {
  missed: 'Missed call',
  voicemail: 'New voicemail',
  withheldNumber: 'Withheld number',
});
