import { noteRevisionKind } from '@atrium/domain/notes/rows';
import History from '@lucide/icons/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';

import { usePagedRows } from '#platform/data/rows.ts';
import { useUserName } from '#platform/people/directory.ts';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { formatRecentTime } from '#ui/format.ts';
import { List } from '#ui/list.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { GUTTER } from '#ui/tokens.ts';

import type { NoteEditor } from '../editor/note-editor.ts';
import { t } from '../translations.ts';
import { RestoreButton, type RevisionProps } from './restore-button.tsx';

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

interface HistoryDialogProps {
  noteId: string;
  editor: NoteEditor;
  onClose: () => void;
}

export function HistoryDialog({ noteId, editor, onClose }: HistoryDialogProps): ReactNode {
  const result = usePagedRows(noteRevisionKind, { where: { noteId } });

  return (
    <Dialog title={t('history')} layout="list" onClose={onClose}>
      {result.rows.length > 0 ? (
        <List
          data={result.rows}
          estimatedItemSize={80}
          onEndReached={result.loadMore}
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
