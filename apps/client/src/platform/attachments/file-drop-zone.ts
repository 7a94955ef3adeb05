export { FileDropZone } from './drop-zone/zone';
