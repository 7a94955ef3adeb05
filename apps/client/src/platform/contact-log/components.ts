export { ContactLogSection } from './contact-log-section.tsx';
export { LogItemAction } from './log-item-action.tsx';
