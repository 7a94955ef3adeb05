export { ContactSummary } from './contact-summary.tsx';
export { OpenOpportunityLink } from './open-opportunity-link.tsx';
export { OpportunityScreen } from './opportunity/opportunity-screen.tsx';
export { PipelineScreen } from './pipeline/pipeline-screen.tsx';
export { NoTicketSelected } from './tickets/no-ticket-selected.tsx';
export { TicketListScreen } from './tickets/ticket-list-screen.tsx';
export { TicketScreen } from './tickets/ticket-screen.tsx';
