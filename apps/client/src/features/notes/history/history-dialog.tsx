import { DEFAULT_PAGE_SIZE } from '@atrium/domain/engine/limits';
import { dismissRevision } from '@atrium/domain/notes/commands';
import { type NoteRevision, noteRevisionKind } from '@atrium/domain/notes/rows';
import History from '@lucide/icons/icons/rotate-ccw-clock';
import X from '@lucide/icons/icons/x';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useRows } from '#platform/data/rows.ts';
import { useUserName } from '#platform/people/directory.ts';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { Banner } from '#ui/banner.tsx';
import { Button, IconButton } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { formatRecentTime } from '#ui/format.ts';
import { List } from '#ui/list.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { GUTTER } from '#ui/tokens.ts';

import type { NoteEditor } from '../editor/note-editor.ts';
import { useUnreadConflicts } from '../note-status.ts';
import { t } from '../translations.ts';

interface RevisionProps {
  revision: NoteRevision;
  editor: NoteEditor;
  onRestored?: () => void;
}

/** Typing in one block at the same time causes a series of conflicts, which are dismissed together. */
function useDismissConflicts(noteId: string): (revision: NoteRevision) => void {
  const dispatch = useDispatch();
  const conflicts = useUnreadConflicts(noteId);

  return (revision) => {
    for (const { id, position } of conflicts) {
      if (position === revision.position) void dispatch(dismissRevision, { id });
    }
  };
}

function RestoreButton({ revision, editor, onRestored }: RevisionProps): ReactNode {
  const dismissConflicts = useDismissConflicts(revision.noteId);

  function restoreRevision(): void {
    editor.restoreRevision(revision);
    dismissConflicts(revision);
    onRestored?.();
  }

  return <Button variant="link" label={t('bringBack')} onPress={restoreRevision} />;
}

function RevisionRow(props: RevisionProps): ReactNode {
  const { text, reason, authorId, replacedById, at } = props.revision;
  const names = { author: useUserName(authorId), editor: useUserName(replacedById) };

  return (
    <Row gap={8} padding={GUTTER}>
      <Column isFlexible gap={4}>
        <Text selectable numberOfLines={8}>
          {text}
        </Text>
        <Text
          variant="caption"
          color="text3"
        >{`${formatRecentTime(at)} · ${t(`${reason}Reason`, names)}`}</Text>
      </Column>
      <RestoreButton {...props} />
    </Row>
  );
}

interface HistoryProps {
  noteId: string;
  editor: NoteEditor;
}

export function HistoryDialog({
  noteId,
  editor,
  onClose,
}: HistoryProps & { onClose: () => void }): ReactNode {
  const [minRowCount, setMinRowCount] = useState(DEFAULT_PAGE_SIZE);
  const result = useRows(noteRevisionKind, { where: { noteId }, minRowCount });

  return (
    <Dialog title={t('history')} layout="list" onClose={onClose}>
      {result.rows.length > 0 ? (
        <List
          data={result.rows}
          estimatedItemSize={80}
          onEndReached={() => setMinRowCount(result.rows.length + DEFAULT_PAGE_SIZE)}
          renderItem={({ item }) => <RevisionRow revision={item} editor={editor} onRestored={onClose} />}
        />
      ) : (
        <EmptyResult result={result}>
          <EmptyState icon={History} title={t('historyEmptyTitle')} message={t('historyEmptyMessage')} />
        </EmptyResult>
      )}
    </Dialog>
  );
}

export function ConflictBanner({ noteId, editor }: HistoryProps): ReactNode {
  const dismissConflicts = useDismissConflicts(noteId);
  const [revision] = useUnreadConflicts(noteId);
  const name = useUserName(revision?.replacedById ?? '');
  if (!revision) return null;

  return (
    <Banner
      tone="warning"
      icon={History}
      title={t('conflictTitle')}
      message={t('conflictMessage', { name })}
      action={
        <>
          <RestoreButton revision={revision} editor={editor} />
          <IconButton icon={X} label={t('dismiss')} onPress={() => dismissConflicts(revision)} />
        </>
      }
    />
  );
}
