import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('profilePhoto', {
  title: 'Profile photo',
  visibility: 'Everyone in your workspace can see it.',
  add: 'Add a photo',
  change: 'Change photo',
  remove: 'Remove photo',
  removeTitle: 'Remove your photo?',
  removeMessage: 'People will see your initials instead.',
});
