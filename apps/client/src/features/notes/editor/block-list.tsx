import type { Note } from '@atrium/domain/notes/rows';
import { type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { List, type ListHandle } from '#ui/list.tsx';
import { Touchable } from '#ui/touchable.tsx';

import { t } from '../translations.ts';
import { BlockRow } from './block-row.tsx';
import type { NoteEditor } from './note-editor.ts';
import { TitleInput } from './title-input.tsx';

interface BlockListProps {
  note: Note;
  editor: NoteEditor;
  canEdit: boolean;
}

/** It follows only the order of the blocks. Each row subscribes to its own text, so typing renders one row. */
export function BlockList({ note, editor, canEdit }: BlockListProps): ReactNode {
  const outline = useStore(editor.buffer.store, (state) => state.outline);

  // The active block stays mounted out of view, so that it keeps the focus and can receive it.
  const activeBlockId = useStore(editor.store, (state) => state.activeBlockId);
  const alwaysRender = useMemo(() => ({ keys: activeBlockId ? [activeBlockId] : [] }), [activeBlockId]);

  const listRef = useRef<ListHandle>(null);
  const targetId = useStore(editor.store, (state) => state.selection?.headId ?? state.activeBlockId);
  const hasTarget = targetId !== undefined && outline.some(({ id }) => id === targetId);
  const revealActiveBlock = useCallback(() => {
    const list = listRef.current;
    if (!list || !hasTarget) return;

    const index = editor.getBlockIndex(targetId);
    const { firstVisibleIndex, lastVisibleIndex } = list.getMetrics();
    if (index < firstVisibleIndex || index > lastVisibleIndex) list.scrollIndexIntoView(index);
  }, [editor, targetId, hasTarget]);
  useEffect(() => revealActiveBlock(), [revealActiveBlock]);

  return (
    <List
      ref={listRef}
      // The on-screen keyboard shrinks the list.
      onLayout={revealActiveBlock}
      data={outline}
      extraData={canEdit}
      itemsAreEqual={(left, right) => left.id === right.id && left.ordinal === right.ordinal}
      estimatedItemSize={30}
      alwaysRender={alwaysRender}
      maintainVisibleContentPosition
      keyboardDismissMode="none"
      ListHeaderComponent={<TitleInput note={note} editor={editor} canEdit={canEdit} />}
      ListFooterComponent={
        <Touchable
          aria-label={t('continueWriting')}
          disabled={!canEdit}
          style={styles.footer}
          activeStyle={styles.footer}
          onPress={() => editor.focusBlockAt(outline.length - 1, Infinity)}
        />
      }
      renderItem={({ item }) => <BlockRow {...item} editor={editor} canEdit={canEdit} />}
    />
  );
}

const styles = StyleSheet.create({ footer: { height: 200, cursor: 'auto' } });
