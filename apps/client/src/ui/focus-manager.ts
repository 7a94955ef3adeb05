export { focusManager } from './focus/manager';
