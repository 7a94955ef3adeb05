import { ProblemError } from '@atrium/domain/engine/problem';
import { noteCommands, shareNote } from '@atrium/domain/notes/commands';
import { formatMarkdown } from '@atrium/domain/notes/markdown';
import { type Note, noteKind } from '@atrium/domain/notes/rows';
import Copy from '@lucide/icons/icons/copy';
import Download from '@lucide/icons/icons/download';
import History from '@lucide/icons/icons/rotate-ccw-clock';
import Trash from '@lucide/icons/icons/trash';
import UserPlus from '@lucide/icons/icons/user-plus';
import { type ReactNode, useState } from 'react';

import { useAppServices } from '#platform/app.ts';
import { useDispatch } from '#platform/data/client.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { showError } from '#platform/errors.ts';
import { useCopyLinkItem } from '#platform/links/copy-link.tsx';
import { ShareSheet } from '#platform/sharing/lazy.ts';
import { returnTo } from '#platform/shell/screen.tsx';
import { HeaderButton } from '#ui/button.tsx';
import { copyText } from '#ui/clipboard.ts';
import { ConfirmDialog } from '#ui/confirm-dialog.tsx';
import { MenuButton, type MenuItem } from '#ui/menu.tsx';
import { showToast } from '#ui/toast.tsx';

import type { NoteEditor } from './editor/note-editor.ts';
import { HistoryDialog } from './history/history-dialog.tsx';
import { t } from './translations.ts';

interface NoteActionsProps {
  note: Note;
  editor: NoteEditor;
  canEdit: boolean;
}

export function NoteActions({ note, editor, canEdit }: NoteActionsProps): ReactNode {
  const dispatch = useDispatch();
  const { userFiles } = useAppServices().ports;
  const isOwner = useUserId() === note.ownerId;
  const [dialog, setDialog] = useState<'share' | 'history' | 'delete'>();
  const closeDialog = (): void => setDialog(undefined);
  const title = note.title || t('untitled');

  function getMarkdown(): string {
    if (!editor.buffer.isLoaded) throw new ProblemError('unavailable', t('notLoaded'));
    return formatMarkdown(note.title, editor.buffer.blocks);
  }

  async function copyMarkdown(): Promise<void> {
    await copyText(getMarkdown());
  }

  async function exportMarkdown(): Promise<void> {
    const file = { id: note.id, name: `${title}.md`, mime: 'text/markdown' };
    if ((await userFiles.saveText(getMarkdown(), file)) === 'saved') showToast({ message: t('exported') });
  }

  async function deleteNote(): Promise<void> {
    await editor.buffer.flush();
    if (await dispatch(noteCommands.delete, { id: note.id })) returnTo('/notes');
  }

  const items: MenuItem[] = [
    { label: t('exportMarkdown'), icon: Download, onSelect: () => void exportMarkdown().catch(showError) },
    { label: t('copyMarkdown'), icon: Copy, onSelect: () => void copyMarkdown().catch(showError) },
    useCopyLinkItem(noteKind, note.id),
  ];
  if (canEdit) items.unshift({ label: t('history'), icon: History, onSelect: () => setDialog('history') });
  if (canEdit && isOwner) {
    items.push({ label: t('delete'), icon: Trash, isDestructive: true, onSelect: () => setDialog('delete') });
  }

  return (
    <>
      <HeaderButton icon={UserPlus} label={t('share')} onPress={() => setDialog('share')} />
      <MenuButton label={t('actions')} items={items} />
      {dialog === 'share' && (
        <ShareSheet
          kind={noteKind}
          row={note}
          name={title}
          command={shareNote}
          defaultLevel="edit"
          onClose={closeDialog}
        />
      )}
      {dialog === 'history' && <HistoryDialog noteId={note.id} editor={editor} onClose={closeDialog} />}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('delete')}
          message={t('deleteMessage', { title })}
          confirmLabel={t('delete')}
          onConfirm={() => void deleteNote()}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
