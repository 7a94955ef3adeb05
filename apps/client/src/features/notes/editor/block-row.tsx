import { isRightToLeft } from '@atrium/domain/engine/text';
import { memo, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useUserName } from '#platform/people/directory.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { Checkbox } from '#ui/checkbox.tsx';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { Touchable } from '#ui/touchable.tsx';

import { PresenceContext } from '../presence.ts';
import { t } from '../translations.ts';
import { BlockInput } from './input/block-input';
import type { NoteEditor } from './note-editor.ts';
import { useEditorStyles, useTextStyles } from './styles.ts';

function PresenceMarker({ userId }: { userId: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={t('isEditingHere', { name: useUserName(userId) })}>
      <UserAvatar userId={userId} size={20} />
    </View>
  );
}

interface BlockRowProps {
  id: string;
  ordinal: number | undefined;
  editor: NoteEditor;
  canEdit: boolean;
}

export const BlockRow = memo(({ id, ordinal, editor, canEdit }: BlockRowProps): ReactNode => {
  const styles = useEditorStyles();
  const textStyles = useTextStyles();
  const presence = use(PresenceContext);
  const block = useStore(editor.buffer.store, ({ blocksById }) => blocksById.get(id));
  const isOnlyBlock = useStore(editor.buffer.store, ({ blocks }) => blocks.length === 1);
  const caretRequest = useStore(editor.store, (state) =>
    state.caretRequest?.blockId === id ? state.caretRequest : undefined,
  );
  const isSelected = useStore(editor.store, (state) => state.selection?.ids.has(id) === true);
  const extendsByTap = useStore(editor.store, (state) => state.selection?.extendsByTap === true);
  if (!block) return null;

  const { type, text, isChecked } = block;
  const userIds = Object.keys(presence).filter((userId) => presence[userId] === id);

  return (
    <View
      style={[
        styles.line,
        isRightToLeft(text) && styles.reversedLine,
        isSelected && styles.selectedLine,
        extendsByTap && styles.target,
      ]}
    >
      {(type === 'bullet' || type === 'numbered') && (
        <Text color="text2" style={styles.marker}>
          {type === 'bullet' ? '•' : `${ordinal}.`}
        </Text>
      )}
      {type === 'checklist' && (
        <View style={styles.checkbox}>
          <Checkbox
            label={text || t('checklist')}
            isChecked={isChecked}
            isDisabled={!canEdit}
            onChange={(value) => editor.setChecked(id, value)}
          />
        </View>
      )}
      <BlockInput
        editor={editor}
        block={block}
        caretRequest={caretRequest}
        aria-label={t(type)}
        placeholder={isOnlyBlock && canEdit ? t('placeholder') : undefined}
        readOnly={!canEdit}
        style={[
          styles.input,
          textStyles[type],
          type === 'checklist' && styles.checklistInput,
          isChecked && styles.checked,
        ]}
        onFocus={() => editor.setActiveBlock(id)}
      />
      {extendsByTap && (
        <Touchable
          aria-label={t('selectUpTo', { text })}
          style={[StyleSheet.absoluteFill, styles.target]}
          activeStyle={StyleSheet.absoluteFill}
          onPress={() => editor.selectBlocks(editor.getBlockIndex(id), true)}
        />
      )}
      {userIds.length > 0 && (
        <Row style={styles.presence}>
          {userIds.map((userId) => (
            <PresenceMarker key={userId} userId={userId} />
          ))}
        </Row>
      )}
    </View>
  );
});
