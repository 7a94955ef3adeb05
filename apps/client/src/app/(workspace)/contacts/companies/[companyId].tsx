import { getContactsComponent } from '#features/contacts/lazy.ts';

export default getContactsComponent('CompanyScreen');
