import Copy from '@lucide/icons/icons/copy';
import Scissors from '@lucide/icons/icons/scissors';
import Trash from '@lucide/icons/icons/trash';
import X from '@lucide/icons/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from '#ui/button.tsx';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';

import { t } from '../translations.ts';
import { copySelection, cutSelection } from './clipboard.ts';
import type { NoteEditor } from './note-editor.ts';

export function SelectionActions({ editor, count }: { editor: NoteEditor; count: number }): ReactNode {
  return (
    <Row gap={4}>
      <IconButton icon={X} label={t('endSelection')} onPress={() => editor.clearSelection()} />
      <IconButton icon={Copy} label={t('copy')} onPress={() => void copySelection(editor)} />
      <IconButton icon={Scissors} label={t('cut')} onPress={() => void cutSelection(editor)} />
      <IconButton icon={Trash} label={t('deleteSelection')} onPress={() => editor.replaceSelection('')} />
      <Text role="status" variant="label" color="text2">
        {t('selectedCount', { count })}
      </Text>
    </Row>
  );
}
