import { createId } from '@atrium/domain/engine/ids';
import { noteCommands } from '@atrium/domain/notes/commands';
import { type Note, noteKind, NOTES } from '@atrium/domain/notes/rows';
import NotebookPen from '@lucide/icons/icons/notebook-pen';
import Plus from '@lucide/icons/icons/plus';
import { router, useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useRows } from '#platform/data/rows.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { IconTile } from '#ui/avatar.tsx';
import { Button, IconButton } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { formatRecentTime } from '#ui/format.ts';
import { ListRow } from '#ui/list-row.tsx';
import { List } from '#ui/list.tsx';
import { useTheme } from '#ui/theme.tsx';

import { useSharingSummary, useUnreadConflicts } from './note-status.ts';
import { t } from './translations.ts';

function NoteRow({ note, isSelected }: { note: Note; isSelected: boolean }): ReactNode {
  const hasConflict = useUnreadConflicts(note.id).length > 0;
  const sharingSummary = useSharingSummary(note);

  return (
    <ListRow
      role="link"
      leading={<IconTile glyph={NotebookPen} isSelected={isSelected} />}
      title={note.title || t('untitled')}
      preview={hasConflict ? t('conflictMark') : sharingSummary}
      time={formatRecentTime(note.updatedAt)}
      isUnread={hasConflict}
      isSelected={isSelected}
      hasDivider
      onPress={() => router.navigate(`/notes/${note.id}`)}
    />
  );
}

export function NoteListScreen(): ReactNode {
  const { noteId } = useGlobalSearchParams<{ noteId?: string }>();
  const { isPhone } = useTheme();
  const dispatch = useDispatch();
  const canCreate = useHasLevel(NOTES, 'write');
  const result = useRows(noteKind, { orderBy: 'updatedAt', direction: 'desc' });

  async function createNote(): Promise<void> {
    const id = createId();
    if (await dispatch(noteCommands.create, { id })) router.navigate(`/notes/${id}`);
  }

  const buttonProps = { icon: Plus, label: t('newNote'), onPress: (): void => void createNote() };

  return (
    <Screen
      title={t('notes')}
      isLarge
      parentHref="/more"
      actions={canCreate && <IconButton {...buttonProps} />}
    >
      {result.rows.length > 0 ? (
        <List
          data={result.rows}
          extraData={noteId}
          contentContainerStyle={{ paddingVertical: isPhone ? 0 : 8 }}
          estimatedItemSize={60}
          renderItem={({ item: note }) => <NoteRow note={note} isSelected={note.id === noteId} />}
        />
      ) : (
        <EmptyResult result={result}>
          <EmptyState
            icon={NotebookPen}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={canCreate && <Button {...buttonProps} variant="primary" isLarge />}
          />
        </EmptyResult>
      )}
    </Screen>
  );
}
