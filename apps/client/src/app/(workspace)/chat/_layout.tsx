import { CHAT } from '@atrium/domain/chat/rows';
import type { ReactNode } from 'react';

import { ConversationListScreen } from '#features/chat/list/conversation-list-screen.tsx';
import { ModuleLayout } from '#platform/shell/module-layout.tsx';

export default function ChatLayout(): ReactNode {
  return <ModuleLayout module={CHAT} sidebar={<ConversationListScreen />} />;
}
