import { contactsDomain } from '@atrium/domain/contacts/module';

import type { Feature } from '#platform/feature.ts';

import { colleagueLink, companyLink, contactLink, teamLink } from './links.ts';

export const contactsFeature: Feature = {
  module: contactsDomain.name,
  domain: contactsDomain,
  destination: { label: contactLink.label, icon: contactLink.icon, href: '/contacts', placement: 'more' },
  links: [colleagueLink, contactLink, companyLink, teamLink],
};
