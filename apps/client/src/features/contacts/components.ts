export { ColleagueScreen } from './colleague-screen.tsx';
export { CompanyScreen } from './party/company-screen.tsx';
export { ContactScreen } from './party/contact-screen.tsx';
export { DirectoryScreen } from './directory/directory-screen.tsx';
export { DuplicatesScreen } from './duplicates/duplicates-screen.tsx';
export { TeamScreen } from './team-screen.tsx';
