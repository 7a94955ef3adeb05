import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('calendarMessages', {
  invited: '{{name}} invited you.',
  rescheduled: '{{name}} changed the time.',
  noMailer: 'No e-mail was sent to {{to}}. Ask an administrator to connect a mail server.',
  invitationSubject: 'Invitation: {{title}}',
  updateSubject: 'Updated invitation: {{title}}',
  cancellationSubject: 'Cancelled: {{title}}',
  acceptedSubject: 'Accepted: {{title}}',
  tentativeSubject: 'Tentatively accepted: {{title}}',
  declinedSubject: 'Declined: {{title}}',
  when: 'When: {{time}}',
  repeats: 'This event repeats.',
  where: 'Where: {{location}}',
  join: 'Join the meeting: {{url}}',
  untitled: '(No title)',
});
