import { type ReactNode, useState } from 'react';

import { Button } from './button.tsx';
import { DiscardDialog } from './dialog.tsx';
import { t } from './translations.ts';

/** Asks before it calls `onDiscard`. */
export function DiscardButton({
  isLarge,
  onDiscard,
}: {
  isLarge?: boolean;
  onDiscard: () => void;
}): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button isLarge={isLarge} label={t('discardChanges')} onPress={() => setIsConfirming(true)} />
      {isConfirming && <DiscardDialog onKeep={() => setIsConfirming(false)} onDiscard={onDiscard} />}
    </>
  );
}
