import { CHAT } from '@atrium/domain/chat/rows';
import MessageCircle from '@lucide/icons/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useHasLevel } from '#platform/data/viewer.ts';
import type { SlotProps } from '#platform/slot-props.ts';
import { Button } from '#ui/button.tsx';

import { t } from './translations.ts';
import { useStartConversation } from './use-start-conversation.ts';

export function ChatButton({ userId }: SlotProps['contact.actions']): ReactNode {
  const canWrite = useHasLevel(CHAT, 'write');
  const startConversation = useStartConversation();
  if (!userId || !canWrite) return null;

  return (
    <Button
      icon={MessageCircle}
      label={t('chat')}
      style={styles.button}
      onPress={() => void startConversation([userId])}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
