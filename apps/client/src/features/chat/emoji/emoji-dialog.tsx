import { lazy, type ReactNode, Suspense } from 'react';

import { Dialog } from '#ui/dialog.tsx';
import { LoadingState } from '#ui/empty-state.tsx';

import { t } from '../translations.ts';

const EmojiPicker = lazy(() => import('./emoji-picker.tsx'));

export function EmojiDialog({
  onSelect,
  onClose,
}: {
  onSelect: (emoji: string) => void;
  onClose: () => void;
}): ReactNode {
  function selectEmoji(emoji: string): void {
    onClose();
    onSelect(emoji);
  }

  return (
    <Dialog title={t('emoji')} layout="list" onClose={onClose}>
      <Suspense fallback={<LoadingState />}>
        <EmojiPicker onSelect={selectEmoji} />
      </Suspense>
    </Dialog>
  );
}
