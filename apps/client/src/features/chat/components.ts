export { ConversationScreen } from './conversation/conversation-screen.tsx';
export { InsertDraftButton } from './insert-draft-button.tsx';
export { NewConversationDialog } from './list/new-conversation-dialog.tsx';
export { OpenGroupsDialog } from './groups/open-groups-dialog.tsx';
