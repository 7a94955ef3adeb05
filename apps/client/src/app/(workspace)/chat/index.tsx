import type { ReactNode } from 'react';

import { NoConversationSelected } from '#features/chat/list/no-conversation-selected.tsx';
import { ModuleIndex } from '#platform/shell/module-layout.tsx';

export default function ChatIndex(): ReactNode {
  return <ModuleIndex placeholder={<NoConversationSelected />} />;
}
