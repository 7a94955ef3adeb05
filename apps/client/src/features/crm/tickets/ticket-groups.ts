import {
  isUnresolved,
  type Ticket,
  TICKET_PRIORITIES,
  TICKET_STATUSES,
} from '@atrium/domain/crm/ticket-rows';

export interface TicketFilter {
  readonly status?: Ticket['status'];
  readonly assignee?: 'mine' | 'unassigned';
}

export interface StatusHeading {
  readonly id: Ticket['status'];
  readonly ticketCount: number;
}

function comparePriorities(left: Ticket, right: Ticket): number {
  return isUnresolved(left)
    ? TICKET_PRIORITIES.indexOf(right.priority) - TICKET_PRIORITIES.indexOf(left.priority)
    : 0;
}

/** Lists a heading and then the tickets of each status. Unresolved ones start with the highest priority. */
export function groupByStatus(tickets: readonly Ticket[]): (StatusHeading | Ticket)[] {
  return TICKET_STATUSES.flatMap((status) => {
    const group = tickets.filter((ticket) => ticket.status === status).sort(comparePriorities);
    return group.length === 0 ? [] : [{ id: status, ticketCount: group.length }, ...group];
  });
}
