import { createConversation } from '@atrium/domain/chat/conversation-commands';
import { screen } from '@testing-library/react-native';

import { createWorkspace, signIn } from './app.tsx';

/** Signs Maya in, and shows her an empty group with Jonas. */
export async function openConversation() {
  const { maya, jonas } = await createWorkspace();
  const href = `/chat/${await jonas.createRow(createConversation, { type: 'group', memberIds: [maya.id] })}`;
  await signIn(maya, href);
  await screen.findByLabelText('Message');
  return { jonas, href };
}
