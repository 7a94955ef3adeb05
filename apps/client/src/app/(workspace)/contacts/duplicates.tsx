export { DuplicatesScreen as default } from '#features/contacts/duplicates-screen.tsx';
