export { FilesScreen } from './files-screen.tsx';
export { ItemScreen } from './item-screen.tsx';
