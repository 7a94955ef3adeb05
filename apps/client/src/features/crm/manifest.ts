import { crmDomain } from '@atrium/domain/crm/module';
import { contactLogKind, opportunityKind } from '@atrium/domain/crm/rows';
import { ticketCommentKind, ticketKind } from '@atrium/domain/crm/ticket-rows';
import Handshake from '@lucide/icons/icons/handshake';
import Ticket from '@lucide/icons/icons/ticket';

import { defineLink, type Feature } from '#platform/feature.ts';

import { AssignedCount, OpenCount } from './destination-counts.tsx';
import { ItemActions } from './item-actions.tsx';
import { getCrmComponent } from './lazy.ts';
import { t } from './translations.ts';

export const crmFeature: Feature = {
  module: crmDomain.name,
  domain: crmDomain,
  sendsNotifications: true,
  destination: {
    label: t('crm'),
    icon: Handshake,
    href: '/crm',
    hotkey: 'o',
    placement: 'more',
    Summary: OpenCount,
    isFullScreen: (pathname) => pathname !== '/crm',
  },

  createActions: [{ label: t('newOpportunity'), icon: Handshake, href: '/crm/new' }],
  links: [
    defineLink({
      kind: opportunityKind,
      label: t('opportunities'),
      icon: Handshake,
      getHref: ({ id }) => `/crm/${id}`,
    }),
    defineLink({
      kind: contactLogKind,
      label: t('contactLogs'),
      icon: Handshake,
      getHref: ({ opportunityId }) => `/crm/${opportunityId}`,
    }),
  ],
  slots: {
    'contact.summary': getCrmComponent('ContactSummary'),
    'item.actions': ItemActions,
    'call.context': getCrmComponent('OpenOpportunityLink'),
  },
};

export const ticketsFeature: Feature = {
  module: crmDomain.name,
  destination: {
    label: t('tickets'),
    icon: Ticket,
    href: '/crm/tickets',
    hotkey: 'i',
    placement: 'more',
    Summary: AssignedCount,
    isFullScreen: (pathname) => pathname !== '/crm/tickets',
  },
  createActions: [{ label: t('newTicket'), icon: Ticket, href: '/crm/tickets/new' }],
  links: [
    defineLink({
      kind: ticketKind,
      label: t('tickets'),
      icon: Ticket,
      getHref: ({ id }) => `/crm/tickets/${id}`,
    }),
    defineLink({
      kind: ticketCommentKind,
      label: t('ticketComments'),
      icon: Ticket,
      getHref: ({ ticketId }) => `/crm/tickets/${ticketId}`,
    }),
  ],
};
