export { ConversationScreen } from './conversation-screen.tsx';
export { InsertDraftButton } from './insert-draft-button.tsx';
