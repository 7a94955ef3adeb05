export { PhotoSection } from './settings-section.tsx';
