import { updateConversation } from '@atrium/domain/chat/conversation-commands';
import { type Conversation, conversationKind } from '@atrium/domain/chat/rows';
import Archive from '@lucide/icons/icons/archive';
import Lock from '@lucide/icons/icons/lock';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { FileDropZone } from '#platform/attachments/file-drop-zone.ts';
import { useAttachmentDraft } from '#platform/attachments/use-attachment-draft.ts';
import { useDispatch } from '#platform/data/client.ts';
import { useCanEdit } from '#platform/data/viewer.ts';
import { Banner } from '#ui/banner.tsx';
import { Button } from '#ui/button.tsx';
import { KeyboardAvoidingArea } from '#ui/keyboard.ts';

import { MessageComposer } from '../composer/message-composer.tsx';
import { t } from '../translations.ts';
import { MessageList, type MessageListHandle } from './message-list.tsx';
import { getScopeKey } from './timeline.ts';
import { TypingIndicator } from './typing.tsx';
import { useAnchor } from './use-anchor.ts';
import { getFirstUnreadSequence, type ReadPosition } from './use-read-state.ts';

function ReadOnlyBanner({
  conversation: { id, isArchived },
  canRestore,
}: {
  conversation: Conversation;
  canRestore: boolean;
}): ReactNode {
  const dispatch = useDispatch();
  if (!isArchived) return <Banner tone="accent" icon={Lock} title={t('readOnly')} />;

  return (
    <Banner
      tone="accent"
      icon={Archive}
      title={t('archivedNotice')}
      action={
        canRestore && (
          <Button
            variant="link"
            label={t('restore')}
            onPress={() => void dispatch(updateConversation, { id, isArchived: false })}
          />
        )
      }
    />
  );
}

interface TimelineViewProps extends ReadPosition {
  conversation: Conversation;
  parentId: string | null;
  placeholder: string;
  header?: ReactElement;
}

/** The messages and the composer of a conversation, or of one of its threads. */
export function TimelineView({
  conversation,
  parentId,
  placeholder,
  header,
  ...position
}: TimelineViewProps): ReactNode {
  const scope = useMemo(() => ({ conversationId: conversation.id, parentId }), [conversation.id, parentId]);
  const canEdit = useCanEdit(conversationKind, conversation.id);
  const canWrite = canEdit && !conversation.isArchived;
  const attachmentDraft = useAttachmentDraft(getScopeKey(scope));
  const listRef = useRef<MessageListHandle>(null);
  const [anchor, moveToEnd] = useAnchor(parentId ? 'reply' : 'message', getFirstUnreadSequence(position));

  return (
    <KeyboardAvoidingArea style={styles.fill}>
      <FileDropZone style={styles.fill} onFiles={canWrite ? attachmentDraft.addFiles : undefined}>
        <MessageList
          key={anchor.key}
          ref={listRef}
          scope={scope}
          position={position}
          anchor={anchor}
          canWrite={canWrite}
          header={header}
          onMoveToEnd={moveToEnd}
        />
        <TypingIndicator scope={scope} />
        {canWrite ? (
          <MessageComposer
            scope={scope}
            attachmentDraft={attachmentDraft}
            placeholder={placeholder}
            findLastOwnMessage={() => listRef.current?.findLastOwnMessage()}
            onSent={() => listRef.current?.showLatest()}
          />
        ) : (
          <ReadOnlyBanner conversation={conversation} canRestore={canEdit} />
        )}
      </FileDropZone>
    </KeyboardAvoidingArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
