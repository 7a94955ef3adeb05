import ImageGlyph from '@lucide/icons/icons/image';
import Paperclip from '@lucide/icons/icons/paperclip';
import Plus from '@lucide/icons/icons/plus';
import type { ReactNode } from 'react';

import { IconButton } from '#ui/button.tsx';
import { MenuButton } from '#ui/menu.tsx';
import { useTheme } from '#ui/theme.tsx';

import { Slot } from '../slot.tsx';
import { t } from './translations.ts';
import type { AttachmentDraft } from './use-attachment-draft.ts';

/** The file and photo pickers: two buttons, or on phones one that opens a menu. */
export function AttachButtons({ draft }: { draft: AttachmentDraft }): ReactNode {
  const { isPhone } = useTheme();
  const items = [
    { label: t('attachFile'), icon: Paperclip, onSelect: draft.pickFiles },
    { label: t('attachPhoto'), icon: ImageGlyph, onSelect: draft.pickPhotos },
  ];

  if (!isPhone) {
    return (
      <>
        {items.map(({ label, icon, onSelect }) => (
          <IconButton key={label} icon={icon} label={label} onPress={onSelect} />
        ))}
        <Slot name="attachment.sources" onAttach={draft.addStoredAttachment} />
      </>
    );
  }

  return (
    <MenuButton
      icon={Plus}
      label={t('attach')}
      items={items}
      renderExtraRows={(onClose) => (
        <Slot name="attachment.sources" onAttach={draft.addStoredAttachment} onCloseMenu={onClose} />
      )}
    />
  );
}
