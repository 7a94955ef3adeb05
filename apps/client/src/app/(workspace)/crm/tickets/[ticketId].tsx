export { TicketScreen as default } from '#features/crm/tickets/ticket-screen.tsx';
