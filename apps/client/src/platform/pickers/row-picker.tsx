import type { Command } from '@atrium/domain/engine/command';
import { createId } from '@atrium/domain/engine/ids';
import type { Row, RowKind } from '@atrium/domain/engine/kind';
import { foldText } from '@atrium/domain/search/fold';
import Check from '@lucide/icons/icons/check';
import Plus from '@lucide/icons/icons/plus';
import Search from '@lucide/icons/icons/search';
import { type ReactNode, useMemo, useState } from 'react';

import { Avatar, IconTile } from '#ui/avatar.tsx';
import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import type { FieldProps } from '#ui/field.tsx';
import { type Glyph, Icon } from '#ui/icon.tsx';
import { IncrementalList } from '#ui/incremental-list.tsx';
import { ListRow } from '#ui/list-row.tsx';
import { SearchField } from '#ui/search-field.tsx';
import { PickerField } from '#ui/select-field.tsx';
import { Column } from '#ui/stack.tsx';
import { useTheme } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { useDispatch } from '../data/client.ts';
import { filterEntries } from '../data/filter-index.ts';
import { useRow } from '../data/rows.ts';
import { useFilterIndex } from '../data/use-filter-index.ts';
import { useHasLevel } from '../data/viewer.ts';
import { EmptyResult } from '../shell/unavailable.tsx';
import { t } from './translations.ts';

interface RowChoiceProps<TRow extends Row> {
  /** A searchable kind that syncs whole. */
  kind: RowKind<TRow>;
  selectedId?: string | null;
  excludedId?: string;
  /** Shown for each row. Without it, rows show their initials. */
  icon?: Glyph;
  /** A command that accepts `{ id, name }`. With it, the typed name can be added. */
  createCommand?: Command;
  getPreview?: (row: TRow) => string | null;
  onSelect: (id: string) => void;
  /** With it, the selection can be removed. */
  onClear?: () => void;
}

/** A searchable list from which one row is chosen. It calls `onClose` after a choice too. */
export function RowPickerDialog<TRow extends Row>({
  title,
  initialQuery = '',
  kind,
  selectedId,
  excludedId,
  icon,
  createCommand,
  getPreview,
  onSelect,
  onClear,
  onClose,
}: RowChoiceProps<TRow> & { title: string; initialQuery?: string; onClose: () => void }): ReactNode {
  const { isPhone } = useTheme();
  const dispatch = useDispatch();
  const canCreate = useHasLevel(kind.module, 'write') && createCommand !== undefined;
  const [query, setQuery] = useState(initialQuery);
  const { entries, ...loadState } = useFilterIndex(kind);
  const rows = useMemo(
    () => filterEntries(entries, query).filter((row) => row.id !== excludedId),
    [entries, query, excludedId],
  );
  const name = query.trim();
  const foldedName = foldText(name);
  const isNewName = name !== '' && !entries.some((entry) => entry.sortKey === foldedName);

  function selectRow(id: string): void {
    onClose();
    onSelect(id);
  }

  function clearSelection(): void {
    onClose();
    onClear?.();
  }

  async function createRow(command: Command): Promise<void> {
    const id = createId();
    if (await dispatch(command, { id, name })) selectRow(id);
  }

  function renderRow({ item: row }: { item: TRow }): ReactNode {
    const rowTitle = kind.getSearchText?.(row)?.title ?? '';

    return (
      <ListRow
        leading={icon ? <IconTile glyph={icon} /> : <Avatar id={row.id} name={rowTitle} />}
        title={rowTitle}
        preview={getPreview?.(row) || undefined}
        isSelected={row.id === selectedId}
        trailing={row.id === selectedId && <Icon glyph={Check} color="accent" />}
        onPress={() => selectRow(row.id)}
      />
    );
  }

  return (
    <Dialog
      title={title}
      layout="list"
      footer={selectedId && onClear && <Button label={t('clear')} onPress={clearSelection} />}
      onClose={onClose}
    >
      <Column gap={8} padding={GUTTER}>
        <SearchField
          label={t(canCreate ? 'searchOrAdd' : 'search')}
          autoFocus={!isPhone}
          value={query}
          onChangeText={setQuery}
        />
        {canCreate && isNewName && (
          <Button icon={Plus} label={t('create', { name })} onPress={() => void createRow(createCommand)} />
        )}
      </Column>
      {rows.length > 0 ? (
        <IncrementalList data={rows} resetKey={query} estimatedItemSize={56} renderItem={renderRow} />
      ) : (
        <EmptyResult result={loadState}>
          <EmptyState
            icon={Search}
            title={t('emptyTitle')}
            message={t(canCreate ? 'emptyCreatableMessage' : 'emptyMessage')}
          />
        </EmptyResult>
      )}
    </Dialog>
  );
}

/** A form field that refers to one row of any module, such as a company. */
export function RowPickerField<TRow extends Row>({
  label,
  hint,
  error,
  isDisabled,
  ...choiceProps
}: RowChoiceProps<TRow> & FieldProps & { isDisabled?: boolean }): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const { row } = useRow(choiceProps.kind, choiceProps.selectedId);

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        isDisabled={isDisabled}
        valueLabel={row && choiceProps.kind.getSearchText?.(row)?.title}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <RowPickerDialog {...choiceProps} title={label} onClose={() => setIsPicking(false)} />}
    </>
  );
}
