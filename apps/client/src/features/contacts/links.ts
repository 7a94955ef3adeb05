import { partyLogKind } from '@atrium/domain/contacts/log-rows';
import { companyKind, contactKind } from '@atrium/domain/contacts/rows';
import { userKind } from '@atrium/domain/organisation/rows';
import { teamKind } from '@atrium/domain/organisation/team-rows';
import Building from '@lucide/icons/icons/building';
import Contact from '@lucide/icons/icons/contact';
import User from '@lucide/icons/icons/user';
import Users from '@lucide/icons/icons/users';

import { defineLink } from '#platform/feature.ts';
import { getLinkHref } from '#platform/links/link-href.ts';

import { t } from './translations.ts';

export const contactLink = defineLink({
  kind: contactKind,
  label: t('contacts'),
  icon: Contact,
  getHref: ({ id }) => `/contacts/${id}`,
});

export const companyLink = defineLink({
  kind: companyKind,
  label: t('companies'),
  icon: Building,
  getHref: ({ id }) => `/contacts/companies/${id}`,
});

export const colleagueLink = defineLink({
  kind: userKind,
  label: t('colleagues'),
  icon: User,
  getHref: ({ id }) => `/contacts/colleagues/${id}`,
});

export const teamLink = defineLink({
  kind: teamKind,
  label: t('teams'),
  icon: Users,
  getHref: ({ id }) => `/contacts/teams/${id}`,
});

export const logLink = defineLink({
  kind: partyLogKind,
  label: t('contactLogs'),
  icon: Contact,
  getHref: ({ partyKind, partyId }) => getLinkHref({ kind: partyKind, id: partyId }),
});
