export { OpportunityScreen as default } from '#features/crm/opportunity/opportunity-screen.tsx';
