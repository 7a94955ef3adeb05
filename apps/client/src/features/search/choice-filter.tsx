import { conversationKind } from '@atrium/domain/chat/rows';
import { contactKind } from '@atrium/domain/contacts/rows';
import { userKind } from '@atrium/domain/organisation/rows';
import { matchesFilterText } from '@atrium/domain/search/fold';
import Search from '@lucide/icons/icons/search';
import { type ReactNode, useState } from 'react';

import { filterEntries } from '#platform/data/filter-index.ts';
import { useRows } from '#platform/data/rows.ts';
import { useFilterIndex } from '#platform/data/use-filter-index.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { Avatar } from '#ui/avatar.tsx';
import { Chip } from '#ui/chip.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { IncrementalList } from '#ui/incremental-list.tsx';
import { ListRow } from '#ui/list-row.tsx';
import { SearchField } from '#ui/search-field.tsx';
import { Column } from '#ui/stack.tsx';
import { GUTTER } from '#ui/tokens.ts';

import type { FilterProps } from './filters.ts';
import { t } from './translations.ts';

interface Choice {
  readonly id: string;
  readonly name: string;
  readonly email?: string | null;
}

interface ChoicesProps {
  query: string;
  onSelect: (choice: Choice) => void;
}

function ChoiceList({ choices, query, onSelect }: ChoicesProps & { choices: Choice[] }): ReactNode {
  if (choices.length === 0) {
    return <EmptyState icon={Search} title={t('emptyTitle')} message={t('noChoiceMessage')} />;
  }

  return (
    <IncrementalList
      data={choices}
      resetKey={query}
      estimatedItemSize={56}
      renderItem={({ item }) => (
        <ListRow
          leading={<Avatar id={item.id} name={item.name} />}
          title={item.name}
          preview={item.email ?? undefined}
          onPress={() => onSelect(item)}
        />
      )}
    />
  );
}

function PersonChoices(props: ChoicesProps): ReactNode {
  const users = filterEntries(useFilterIndex(userKind).entries, props.query);
  const contacts = filterEntries(useFilterIndex(contactKind).entries, props.query);

  return <ChoiceList {...props} choices={[...users, ...contacts]} />;
}

function ConversationChoices(props: ChoicesProps): ReactNode {
  const userId = useUserId();
  const namesById = new Map(useRows(userKind).rows.map(({ id, name }) => [id, name]));
  const { rows: conversations } = useRows(conversationKind, { orderBy: 'lastMessageAt', direction: 'desc' });

  const choices = conversations.map(({ id, title, previewMemberIds }) => {
    const memberIds = previewMemberIds.filter(
      (memberId) => memberId !== userId || previewMemberIds.length === 1,
    );
    return { id, name: title ?? memberIds.map((memberId) => namesById.get(memberId)).join(', ') };
  });
  return (
    <ChoiceList {...props} choices={choices.filter(({ name }) => matchesFilterText(name, props.query))} />
  );
}

const CHOICE_FILTERS = {
  personId: { label: t('person'), Choices: PersonChoices },
  conversationId: { label: t('conversation'), Choices: ConversationChoices },
};

export function ChoiceFilter({
  field,
  filter,
  onChange,
}: FilterProps & { field: keyof typeof CHOICE_FILTERS }): ReactNode {
  const { label, Choices } = CHOICE_FILTERS[field];
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');

  function selectChoice({ id, name }: Choice): void {
    setIsOpen(false);
    onChange({ label: name, input: { [field]: id } });
  }

  return (
    <>
      <Chip
        label={filter?.label ?? label}
        onPress={() => setIsOpen(true)}
        onClear={filter && (() => onChange(undefined))}
      />
      {isOpen && (
        <Dialog title={label} layout="list" onClose={() => setIsOpen(false)}>
          <Column padding={GUTTER}>
            <SearchField label={t('name')} value={query} onChangeText={setQuery} />
          </Column>
          <Choices query={query} onSelect={selectChoice} />
        </Dialog>
      )}
    </>
  );
}
