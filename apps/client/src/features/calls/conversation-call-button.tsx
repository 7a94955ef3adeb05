import { listUserNumbers } from '@atrium/domain/calls/numbers';
import { conversationKind } from '@atrium/domain/chat/rows';
import Phone from '@lucide/icons/icons/phone';
import type { ReactNode } from 'react';

import { useIsOffline } from '#platform/data/client.ts';
import { useRow } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { useUser } from '#platform/people/directory.ts';
import type { SlotProps } from '#platform/slot-props.ts';
import { IconButton } from '#ui/button.tsx';

import { placeCall } from './line/call-actions.ts';
import { t } from './translations.ts';
import { useCallServices } from './use-call-services.ts';

/** Calls the other member of a direct conversation. */
export function ConversationCallButton({ conversationId }: SlotProps['conversation.actions']): ReactNode {
  const services = useCallServices();
  const isOffline = useIsOffline();
  const userId = useUserId();
  const conversation = useRow(conversationKind, conversationId).row;
  const colleague = useUser(conversation?.previewMemberIds.find((id) => id !== userId));
  const number = colleague && listUserNumbers(colleague)[0];
  if (conversation?.type !== 'direct' || !number) return null;

  return (
    <IconButton
      icon={Phone}
      label={t('call')}
      isDisabled={isOffline}
      onPress={() => void placeCall(services, number)}
    />
  );
}
