export { TeamScreen as default } from '#features/contacts/team-screen.tsx';
