export { PhotoSection } from './photo-section.tsx';
