import { conversationKind, type Message, messageKind } from '@atrium/domain/chat/rows';
import AtSign from '@lucide/icons/icons/at-sign';
import Smile from '@lucide/icons/icons/face-slightly-smiling';
import Pencil from '@lucide/icons/icons/pencil';
import { type ReactNode, useDeferredValue, useEffect, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { AttachButtons } from '#platform/attachments/attach-buttons.tsx';
import { AttachmentTray } from '#platform/attachments/attachment-tray.tsx';
import type { AttachmentDraft } from '#platform/attachments/use-attachment-draft.ts';
import { VoiceRecordButton } from '#platform/attachments/voice-record-button.tsx';
import { Slot } from '#platform/slot.tsx';
import { Banner } from '#ui/banner.tsx';
import { Button, IconButton } from '#ui/button.tsx';
import { Composer } from '#ui/composer/composer.tsx';
import { useTheme } from '#ui/theme.tsx';

import { EmojiDialog } from '../emoji/emoji-dialog.tsx';
import type { TimelineScope } from '../timeline/timeline.ts';
import { t } from '../translations.ts';
import { MentionSuggestions } from './mention-suggestions.tsx';
import { useCaret } from './use-caret.ts';
import { useMentions } from './use-mentions.ts';
import { useEditDraft, useMessageDraft } from './use-message-draft.ts';

interface MessageComposerProps {
  scope: TimelineScope;
  attachmentDraft: AttachmentDraft;
  placeholder: string;
  findLastOwnMessage: () => Message | undefined;
  onSent: () => void;
}

export function MessageComposer({
  scope,
  attachmentDraft,
  placeholder,
  findLastOwnMessage,
  onSent,
}: MessageComposerProps): ReactNode {
  const { layout, isPhone } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isPickingEmoji, setIsPickingEmoji] = useState(false);
  const [editDraft, setEditDraft] = useEditDraft(scope);
  const { text, setText, canSubmit, submitDraft, sendVoiceClip } = useMessageDraft(
    scope,
    attachmentDraft,
    onSent,
  );
  const caret = useCaret(text, setText, () => inputRef.current?.focus());
  const { handleKey, resolveMentions, ...completion } = useMentions(scope.conversationId, text, caret);

  const context = scope.parentId
    ? { kind: messageKind.name, id: scope.parentId }
    : { kind: conversationKind.name, id: scope.conversationId };
  const editedId = editDraft?.id;
  // Focusing forces a layout, which would delay the first paint of the messages.
  const isFirstRender = useDeferredValue(false, true);
  const shouldFocus = !isFirstRender && !isPickingEmoji && (layout === 'desktop' || editedId !== undefined);
  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus, editedId]);

  function handleShortcut(key: string): boolean {
    if (handleKey(key)) return true;

    const message = key === 'ArrowUp' && text === '' ? findLastOwnMessage() : undefined;
    if (message) setEditDraft({ id: message.id, body: message.body });
    else if (key === 'Escape' && editDraft) setEditDraft(null);
    else return false;
    return true;
  }

  return (
    <View>
      <MentionSuggestions {...completion} isInThread={scope.parentId !== null} />
      <Composer
        {...caret.inputProps}
        ref={inputRef}
        label={t(scope.parentId ? 'reply' : 'message')}
        placeholder={placeholder}
        value={text}
        header={
          editDraft ? (
            <Banner
              tone="accent"
              icon={Pencil}
              title={t('editing')}
              action={<Button variant="link" label={t('cancel')} onPress={() => setEditDraft(null)} />}
            />
          ) : (
            <AttachmentTray draft={attachmentDraft} />
          )
        }
        canSend={canSubmit}
        tools={!editDraft && <AttachButtons draft={attachmentDraft} />}
        recorder={sendVoiceClip && <VoiceRecordButton onRecorded={sendVoiceClip} />}
        textTools={
          <>
            <IconButton icon={Smile} label={t('emoji')} onPress={() => setIsPickingEmoji(true)} />
            {!isPhone && (
              <IconButton
                icon={AtSign}
                label={t('mentionSomeone')}
                onPress={() => caret.insertText(/\S$/.test(caret.textBefore) ? ' @' : '@')}
              />
            )}
            <Slot name="composer.tools" context={context} onInsert={caret.insertText} />
          </>
        }
        onShortcut={handleShortcut}
        onSend={() => void submitDraft(resolveMentions())}
      />
      {isPickingEmoji && <EmojiDialog onSelect={caret.insertText} onClose={() => setIsPickingEmoji(false)} />}
    </View>
  );
}
