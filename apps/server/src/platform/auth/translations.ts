import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('linkMail', {
  hours_one: '{{count}} hour',
  hours_other: '{{count}} hours',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  noMailer: 'No SMTP server is set up for invitations. Add one under Connections, or copy the link.',

  invitationSubject: 'Join {{workspace}} on Atrium',
  invitationText: `Hello {{name}},

{{workspace}} has set up an Atrium account for you. Open this link to choose your password:

{{url}}

The link works once and expires in {{lifetime}}.

Afterwards, sign in on any device with:
Workspace: {{domain}}
E-mail: {{email}}`,

  resetSubject: 'Choose a new password for {{workspace}}',
  resetText: `Hello {{name}},

Open this link to choose a new password for your Atrium account at {{workspace}}:

{{url}}

The link works once and expires in {{lifetime}}. If you did not ask for it, ignore this message. Your password stays as it is.`,
});
