export { FilePickerDialog } from './file-picker-dialog.tsx';
export { FilesScreen } from './files-screen.tsx';
export { ItemScreen } from './item-screen.tsx';
