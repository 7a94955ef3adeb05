import type { Command } from '@atrium/domain/engine/command';
import { createId } from '@atrium/domain/engine/ids';
import type { RowKind } from '@atrium/domain/engine/kind';
import { truncateText } from '@atrium/domain/engine/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { z } from 'zod';

import type { Glyph } from '#ui/icon.tsx';
import { MenuRow } from '#ui/menu.tsx';
import { showToast } from '#ui/toast.tsx';

import { useClient, useDispatch } from '../data/client.ts';
import { useHasLevel } from '../data/viewer.ts';
import type { SlotProps } from '../slot-props.ts';
import { getLinkHref } from './link-href.ts';
import { t } from './translations.ts';

const MAX_TITLE_LENGTH = 120;
const MAX_QUOTE_LENGTH = 2000;

interface ConversionProps<TSchema extends z.ZodType> {
  label: string;
  icon: Glyph;
  /** What `command` creates. */
  kind: RowKind;
  command: Command<TSchema>;
  /** `description` ends with the link to the item. */
  buildInput: (fields: { id: string; title: string; description: string }) => NoInfer<z.input<TSchema>>;
}

/** A fill of `item.actions` that creates a row from the item in one step. */
export function ConvertItemAction<TSchema extends z.ZodType>({
  label,
  icon,
  kind,
  command,
  buildInput,
  item,
  onClose,
}: ConversionProps<TSchema> & SlotProps['item.actions']): ReactNode {
  const { serverUrl } = useClient().api;
  const dispatch = useDispatch();
  const canCreate = useHasLevel(kind.module, 'write');

  async function createRow(): Promise<void> {
    const id = createId();
    const title = truncateText(item.title, MAX_TITLE_LENGTH);
    const quote = item.text === title ? '' : truncateText(item.text, MAX_QUOTE_LENGTH);
    const description = `${quote}\n\n${serverUrl}${getLinkHref(item.link)}`.trim();
    if (!(await dispatch(command, buildInput({ id, title, description })))) return;

    const href = getLinkHref({ kind: kind.name, id });
    showToast({
      message: t('created', { title }),
      action: { label: t('open'), onPress: () => router.navigate(href) },
    });
  }

  return canCreate && <MenuRow item={{ label, icon, onSelect: () => void createRow() }} onClose={onClose} />;
}
