export { ColleagueScreen as default } from '#features/contacts/colleague-screen.tsx';
