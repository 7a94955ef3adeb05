export { ColleagueScreen } from './colleague-screen.tsx';
export { CompanyScreen } from './company-screen.tsx';
export { ContactScreen } from './contact-screen.tsx';
export { DirectoryScreen } from './directory-screen.tsx';
export { DuplicatesScreen } from './duplicates-screen.tsx';
export { TeamScreen } from './team-screen.tsx';
