import { defineTranslations } from '@atrium/domain/engine/i18n';
import { mailDomain } from '@atrium/domain/mail/module';
import { mailMessageKind } from '@atrium/domain/mail/rows';
import Mail from '@lucide/icons/icons/mail';

import { defineLink, type Feature } from '#platform/feature.ts';

import { getMessageHref } from './hrefs.ts';
import { getMailComponent } from './lazy.ts';
import { UnreadBadge } from './unread-badge.tsx';

// Apart from the feature's other text, which stays out of the first download.
const t = defineTranslations('mailManifest', { mail: 'Mail', newMail: 'New mail' });

export const mailFeature: Feature = {
  module: mailDomain.name,
  domain: mailDomain,
  sendsNotifications: true,
  destination: {
    label: t('mail'),
    icon: Mail,
    href: '/mail',
    hotkey: 'm',
    placement: 'tab',
    Badge: UnreadBadge,
    isFullScreen: (pathname) => pathname !== '/mail',
  },
  slots: {
    'contact.actions': getMailComponent('MailButton'),
    'draft.targets': getMailComponent('InsertDraftButton'),
  },
  createActions: [{ label: t('newMail'), icon: Mail, href: '/mail/new' }],
  links: [defineLink({ kind: mailMessageKind, label: t('mail'), icon: Mail, getHref: getMessageHref })],
};
