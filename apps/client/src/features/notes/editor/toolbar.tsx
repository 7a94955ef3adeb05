import type { BlockType } from '@atrium/domain/notes/rows';
import Code from '@lucide/icons/icons/code';
import Heading1 from '@lucide/icons/icons/heading-1';
import Heading2 from '@lucide/icons/icons/heading-2';
import Heading3 from '@lucide/icons/icons/heading-3';
import ListGlyph from '@lucide/icons/icons/list';
import ListOrdered from '@lucide/icons/icons/list-ordered';
import ListTodo from '@lucide/icons/icons/list-todo';
import Redo from '@lucide/icons/icons/redo-2';
import SquareDashed from '@lucide/icons/icons/square-dashed';
import TextQuote from '@lucide/icons/icons/text-quote';
import Undo from '@lucide/icons/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '#ui/button.tsx';
import type { Glyph } from '#ui/icon.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { createStyleHook } from '#ui/theme.tsx';

import { t } from '../translations.ts';
import { PRESERVE_FOCUS_PROPS } from './input/block-input';
import type { NoteEditor } from './note-editor.ts';
import { SelectionActions } from './selection-actions.tsx';

const TYPE_BUTTONS: readonly (readonly [BlockType, Glyph])[] = [
  ['checklist', ListTodo],
  ['bullet', ListGlyph],
  ['numbered', ListOrdered],
  ['heading1', Heading1],
  ['heading2', Heading2],
  ['heading3', Heading3],
  ['quote', TextQuote],
  ['code', Code],
];

function EditButtons({ editor }: { editor: NoteEditor }): ReactNode {
  const styles = useStyles();
  const canUndo = useStore(editor.history.store, (state) => state.canUndo);
  const canRedo = useStore(editor.history.store, (state) => state.canRedo);
  const blockId = useStore(editor.store, (state) => state.activeBlockId ?? '');
  const activeType = useStore(editor.buffer.store, ({ blocksById }) => blocksById.get(blockId)?.type);

  return (
    <>
      <IconButton
        icon={Undo}
        label={t('undo')}
        isDisabled={!canUndo}
        onPress={() => editor.revertEdit('undo')}
      />
      <IconButton
        icon={Redo}
        label={t('redo')}
        isDisabled={!canRedo}
        onPress={() => editor.revertEdit('redo')}
      />
      <IconButton
        icon={SquareDashed}
        label={t('select')}
        isDisabled={activeType === undefined}
        onPress={() => editor.selectBlocks(editor.getBlockIndex(blockId), true)}
      />
      {TYPE_BUTTONS.map(([type, glyph]) => (
        <IconButton
          key={type}
          icon={glyph}
          label={t(type)}
          variant={type === activeType ? 'link' : 'quiet'}
          aria-pressed={type === activeType}
          isDisabled={activeType === undefined}
          style={type === activeType && styles.selected}
          onPress={() => editor.toggleType(blockId, type)}
        />
      ))}
    </>
  );
}

export function Toolbar({ editor }: { editor: NoteEditor }): ReactNode {
  const styles = useStyles();
  const selectedCount = useStore(editor.store, (state) => state.selection?.ids.size ?? 0);

  return (
    <View {...PRESERVE_FOCUS_PROPS} role="toolbar" aria-label={t('formatting')} style={styles.toolbar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.buttons}
      >
        {selectedCount > 0 ? (
          <SelectionActions editor={editor} count={selectedCount} />
        ) : (
          <EditButtons editor={editor} />
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  toolbar: { borderColor: colors.line, borderTopWidth: isPhone ? 1 : 0, borderBottomWidth: isPhone ? 0 : 1 },
  buttons: { gap: 2, paddingHorizontal: isPhone ? 4 : 12, paddingVertical: 4 },
  selected: { backgroundColor: colors.accentSoft },
}));
