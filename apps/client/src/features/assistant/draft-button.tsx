import { ASSISTANT } from '@atrium/domain/assistant/rows';
import Sparkles from '@lucide/icons/icons/sparkles';
import { type ReactNode, useState } from 'react';

import { useHasLevel } from '#platform/data/viewer.ts';
import type { SlotProps } from '#platform/slot-props.ts';
import { IconButton } from '#ui/button.tsx';

import { getAssistantComponent } from './lazy.ts';
import { t } from './translations.ts';

const DraftDialog = getAssistantComponent('DraftDialog');

export function DraftButton(props: SlotProps['composer.tools']): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!useHasLevel(ASSISTANT, 'write')) return null;

  return (
    <>
      <IconButton icon={Sparkles} label={t('draftWithAssistant')} onPress={() => setIsOpen(true)} />
      {isOpen && <DraftDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
