import { contactsDomain } from '@atrium/domain/contacts/module';

import type { Feature } from '#platform/feature.ts';

import { ItemActions } from './item-actions.tsx';
import { colleagueLink, companyLink, contactLink, logLink, teamLink } from './links.ts';
import { t } from './translations.ts';

export const contactsFeature: Feature = {
  module: contactsDomain.name,
  domain: contactsDomain,
  destination: {
    label: contactLink.label,
    icon: contactLink.icon,
    href: '/contacts',
    isFullScreen: (pathname) => pathname.endsWith('/new'),
    hotkey: 'd',
    placement: 'more',
  },
  createActions: [
    { label: t('newContact'), icon: contactLink.icon, href: '/contacts/new' },
    { label: t('newCompany'), icon: companyLink.icon, href: '/contacts/companies/new' },
  ],
  links: [colleagueLink, contactLink, companyLink, teamLink, logLink],
  slots: { 'item.actions': ItemActions },
};
