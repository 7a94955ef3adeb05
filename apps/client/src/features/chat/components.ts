export { ConversationScreen } from './conversation-screen.tsx';
export { InsertDraftButton } from './insert-draft-button.tsx';
export { NewConversationDialog } from './new-conversation-dialog.tsx';
export { OpenGroupsDialog } from './open-groups-dialog.tsx';
