import { noteCommands } from '@atrium/domain/notes/commands';
import { MAX_TITLE_LENGTH, type Note } from '@atrium/domain/notes/rows';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useDispatch } from '#platform/data/client.ts';
import { GrowingInput } from '#ui/growing-input.ts';

import { t } from '../translations.ts';
import type { NoteEditor } from './note-editor.ts';
import { useEditorStyles } from './styles.ts';

interface TitleInputProps {
  note: Note;
  editor: NoteEditor;
  canEdit: boolean;
}

export function TitleInput({ note, editor, canEdit }: TitleInputProps): ReactNode {
  const styles = useEditorStyles();
  const dispatch = useDispatch();
  // The stored title is trimmed, so it cannot be the input's value while the user types.
  const [typedTitle, setTypedTitle] = useState<string>();

  const focusBody = (): void => editor.focusBlockAt(0, 0);

  function saveTitle(text: string): void {
    const title = text.replaceAll('\n', ' ');
    setTypedTitle(title);
    void dispatch(noteCommands.update, { id: note.id, title });
  }

  return (
    <View style={styles.line}>
      <GrowingInput
        aria-label={t('title')}
        placeholder={t('untitled')}
        value={typedTitle ?? note.title}
        maxLength={MAX_TITLE_LENGTH}
        readOnly={!canEdit}
        autoFocus={canEdit && note.title === '' && note.blockCount === 0}
        returnKeyType="next"
        submitBehavior="submit"
        blurOnSubmit
        style={styles.title}
        onChangeText={saveTitle}
        onFocus={() => editor.setActiveBlock(undefined)}
        onBlur={() => setTypedTitle(undefined)}
        onSubmit={focusBody}
        onSubmitEditing={focusBody}
      />
    </View>
  );
}
