import { getCrmComponent } from '#features/crm/lazy.ts';

export default getCrmComponent('OpportunityScreen');
