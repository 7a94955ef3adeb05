export { AlertStack } from './alert-stack.tsx';
export { NotificationSection } from './settings-section.tsx';
