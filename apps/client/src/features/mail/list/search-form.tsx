import ListFilter from '@lucide/icons/icons/list-filter';
import { type ReactNode, useState } from 'react';

import { Button } from '#ui/button.tsx';
import { Chip } from '#ui/chip.tsx';
import { DateTimeField } from '#ui/date-time-field.ts';
import { Dialog } from '#ui/dialog.tsx';
import { SearchField } from '#ui/search-field.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { SwitchRow } from '#ui/switch-row.tsx';
import { TextField } from '#ui/text-field.tsx';

import { t } from '../translations.ts';
import type { SearchFields } from './use-search-result.ts';

export function SearchForm({
  search,
  onChange,
}: {
  search: SearchFields;
  onChange: (search: SearchFields) => void;
}): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { q, ...filters } = search;
  const changeFields = (fields: Partial<SearchFields>): void => onChange({ ...search, ...fields });
  const closeDialog = (): void => setIsDialogOpen(false);

  return (
    <Row gap={8} padding={12}>
      <Column isFlexible>
        <SearchField
          label={t('search')}
          autoFocus
          value={q}
          onChangeText={(text) => changeFields({ q: text })}
        />
      </Column>
      <Chip
        icon={ListFilter}
        label={t('filters')}
        onPress={() => setIsDialogOpen(true)}
        onClear={Object.values(filters).some(Boolean) ? () => onChange({ q }) : undefined}
      />
      {isDialogOpen && (
        <Dialog
          title={t('filters')}
          onClose={closeDialog}
          footer={<Button variant="primary" label={t('searchTitle')} onPress={closeDialog} />}
        >
          <TextField
            label={t('from')}
            autoCapitalize="none"
            value={search.from ?? ''}
            onChangeText={(from) => changeFields({ from })}
          />
          <TextField
            label={t('to')}
            autoCapitalize="none"
            value={search.to ?? ''}
            onChangeText={(to) => changeFields({ to })}
          />
          <DateTimeField
            label={t('since')}
            mode="date"
            isClearable
            value={search.firstDay ?? null}
            onChange={(firstDay) => changeFields({ firstDay })}
          />
          <DateTimeField
            label={t('until')}
            mode="date"
            isClearable
            value={search.lastDay ?? null}
            onChange={(lastDay) => changeFields({ lastDay })}
          />
          <SwitchRow
            label={t('hasAttachments')}
            isOn={search.hasAttachments ?? false}
            onChange={(hasAttachments) => changeFields({ hasAttachments })}
          />
        </Dialog>
      )}
    </Row>
  );
}
