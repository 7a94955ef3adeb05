import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('crm', {
  crm: 'CRM',

  opportunities: 'Opportunities',
  tickets: 'Tickets',
  ticketComments: 'Ticket comments',
  openCount: '{{count, number}} open',
  assignedCount: '{{count, number}} assigned',
  newOpportunity: 'New opportunity',
  newTicket: 'New ticket',
  noOpportunities: 'No opportunities yet',
  noTickets: 'No tickets yet',
  showMore: 'Show more',
  private: 'Private',
  customFields: 'Custom fields',
  invalidAmount: 'Enter an amount such as {{example}}.',

  open: 'Open',
  pending: 'Pending',
  solved: 'Solved',
  closed: 'Closed',
  contactLogs: 'Opportunity logs',
  makeTicket: 'Make a ticket',
  logItem: 'Log to an opportunity',
  sharesWithEveryone: 'Everyone who uses the CRM can then read it',
  sharesWithOwner: 'Its owner and CRM admins can then read it',
});
