import type { RowKind } from '@atrium/domain/engine/kind';
import LinkGlyph from '@lucide/icons/icons/link';
import type { ReactNode } from 'react';

import { IconButton } from '#ui/button.tsx';
import { copyText } from '#ui/clipboard.ts';
import type { MenuItem } from '#ui/menu.tsx';

import { useClient } from '../data/client.ts';
import { getLinkHref } from './link-href.ts';
import { t } from './translations.ts';

export function useCopyLinkItem(kind: RowKind, id: string): MenuItem {
  const url = `${useClient().api.serverUrl}${getLinkHref({ kind: kind.name, id })}`;
  return { label: t('copyLink'), icon: LinkGlyph, onSelect: () => void copyText(url) };
}

export function CopyLinkButton({ kind, id }: { kind: RowKind; id: string }): ReactNode {
  const { label, onSelect } = useCopyLinkItem(kind, id);
  return <IconButton icon={LinkGlyph} label={label} onPress={onSelect} />;
}
