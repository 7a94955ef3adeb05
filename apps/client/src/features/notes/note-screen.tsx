import { type Note, noteKind } from '@atrium/domain/notes/rows';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useClient } from '#platform/data/client.ts';
import { useRow } from '#platform/data/rows.ts';
import { useCanEdit } from '#platform/data/viewer.ts';
import { showError } from '#platform/errors.ts';
import { useHotkeys } from '#platform/hotkeys/use-hotkeys.ts';
import { getFirstName, useUserNames } from '#platform/people/directory.ts';
import { useShownRow } from '#platform/presence/use-shown-row.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { EmptyResult, MissingRow } from '#platform/shell/unavailable.tsx';
import { joinDetails } from '#ui/format.ts';
import { KeyboardAvoidingArea } from '#ui/keyboard.ts';
import { useTheme } from '#ui/theme.tsx';

import { BlockList } from './editor/block-list.tsx';
import { NoteEditor } from './editor/note-editor.ts';
import { Toolbar } from './editor/toolbar.tsx';
import { ConflictBanner } from './history/conflict-banner.tsx';
import { NoteActions } from './note-actions.tsx';
import { useSharingSummary } from './note-status.ts';
import { PresenceContext, useNotePresence } from './presence.ts';
import { t } from './translations.ts';

const EDITOR_HOTKEYS = [
  { keys: ['Mod+z'], label: t('undo') },
  { keys: ['Mod+Shift+z', 'Mod+y'], label: t('redo') },
  { keys: ['Shift+ArrowUp', 'Shift+ArrowDown'], label: t('select') },
];

function useNoteEditor(noteId: string): NoteEditor {
  const client = useClient();
  const [editor] = useState(() => new NoteEditor(client, noteId, showError));

  useEffect(() => {
    const closeBuffer = editor.buffer.open();
    const subscription = AppState.addEventListener('change', () => void editor.buffer.flush());
    return () => {
      subscription.remove();
      closeBuffer();
    };
  }, [editor]);

  const { blockId } = useLocalSearchParams<{ blockId?: string }>();
  useEffect(() => editor.setActiveBlock(blockId), [editor, blockId]);

  return editor;
}

function LoadedNoteScreen({ note }: { note: Note }): ReactNode {
  const { isPhone } = useTheme();
  const editor = useNoteEditor(note.id);
  const canEdit = useCanEdit(noteKind, note.id);
  const hasBlocks = useStore(editor.buffer.store, ({ blocks }) => blocks.length > 0);
  const presence = useNotePresence(note.id, editor, canEdit);
  const names = useUserNames(Object.keys(presence)).map(getFirstName).join(', ');
  const details = [!canEdit && t('viewOnly'), useSharingSummary(note), names && t('editingNow', { names })];
  useShownRow(noteKind, note.id);
  useHotkeys(canEdit ? EDITOR_HOTKEYS : []);
  const toolbar = canEdit && <Toolbar editor={editor} />;

  return (
    <Screen
      title={note.title || t('untitled')}
      subtitle={joinDetails(details)}
      parentHref="/notes"
      actions={<NoteActions note={note} editor={editor} canEdit={canEdit} />}
    >
      {canEdit && <ConflictBanner noteId={note.id} editor={editor} />}
      <KeyboardAvoidingArea style={styles.area}>
        {!isPhone && toolbar}
        <EmptyResult result={{ isLoaded: true, isComplete: hasBlocks }}>
          <PresenceContext value={presence}>
            <BlockList note={note} editor={editor} canEdit={canEdit} />
          </PresenceContext>
        </EmptyResult>
        {isPhone && toolbar}
      </KeyboardAvoidingArea>
    </Screen>
  );
}

export function NoteScreen(): ReactNode {
  const { noteId } = useLocalSearchParams<{ noteId: string }>();
  const { row: note, ...result } = useRow(noteKind, noteId);
  if (note) return <LoadedNoteScreen key={note.id} note={note} />;

  return (
    <Screen title={t('note')} parentHref="/notes">
      <MissingRow result={result} />
    </Screen>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
