import { sendMessage } from '@atrium/domain/chat/message-commands';
import type { Conversation } from '@atrium/domain/chat/rows';
import { createId } from '@atrium/domain/engine/ids';
import { meetingCommands } from '@atrium/domain/meetings/commands';
import { meetingKind } from '@atrium/domain/meetings/rows';
import { useState } from 'react';

import { useAppServices } from '#platform/app.ts';
import { useClient, useIsOffline } from '#platform/data/client.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { getLinkHref } from '#platform/links/link-href.ts';
import { getFirstName, useUserName } from '#platform/people/directory.ts';
import type { ButtonProps } from '#ui/button.tsx';

import type { MeetingTarget } from '../session/meeting-session.ts';
import { createMemberTarget, openSession } from '../session/open-session.ts';
import { t } from '../translations.ts';

/** The props of a button that starts a meeting now. In a `conversation`, it also posts the card to join. */
export function useStartMeeting(
  conversation?: Conversation,
): Pick<ButtonProps, 'isBusy' | 'isDisabled' | 'onPress'> {
  const client = useClient();
  const { ports } = useAppServices();
  const name = getFirstName(useUserName(useUserId()));
  const [isBusy, setIsBusy] = useState(false);

  // It bypasses the outbox, because the room needs the server's code at once.
  async function createMeeting(): Promise<MeetingTarget> {
    const { api } = client;
    const id = createId();
    const title = conversation?.title || t('defaultTitle', { name });
    await api.sendCommand(meetingCommands.create, { id, title, conversationId: conversation?.id });
    const { code } = (await api.fetchAuthorized(`/${meetingKind.collection}/${id}`)) as { code: string };

    if (conversation) {
      const body = t('chatInvitation', {
        url: `${api.serverUrl}${getLinkHref({ kind: meetingKind.name, id })}`,
      });
      await client.dispatch(sendMessage, { id: createId(), conversationId: conversation.id, body });
    }
    return createMemberTarget(client, title, code);
  }

  function startMeeting(): void {
    setIsBusy(true);
    void openSession(ports, createMeeting).finally(() => setIsBusy(false));
  }

  return { isBusy, isDisabled: useIsOffline(), onPress: startMeeting };
}
