export { InsertDraftButton, MailButton } from './compose/compose-buttons.tsx';
export { ComposeScreen } from './compose/compose-screen.tsx';
export { MailIndex, MailLayout } from './mail-layout.tsx';
export { ThreadScreen } from './thread/thread-screen.tsx';
