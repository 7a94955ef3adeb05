export { AssistantScreen } from './assistant-screen.tsx';
export { DraftDialog } from './draft-dialog.tsx';
