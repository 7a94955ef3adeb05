export { CompanyScreen as default } from '#features/contacts/company-screen.tsx';
