export { PresenceMenu } from './presence-menu.tsx';
export { PresenceSection } from './settings-section.tsx';
