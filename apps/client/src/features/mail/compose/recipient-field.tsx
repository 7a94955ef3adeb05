import { contactKind } from '@atrium/domain/contacts/rows';
import { formatAddress, isValidAddress, type NamedAddress } from '@atrium/domain/mail/addresses';
import { userKind } from '@atrium/domain/organisation/rows';
import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';

import { filterEntries } from '#platform/data/filter-index.ts';
import { useFilterIndex } from '#platform/data/use-filter-index.ts';
import { Avatar } from '#ui/avatar.tsx';
import { ListRow } from '#ui/list-row.tsx';
import { Column } from '#ui/stack.tsx';
import { TextField, type TextFieldProps } from '#ui/text-field.tsx';

const MAX_SUGGESTION_COUNT = 5;

type Suggestion = NamedAddress & { readonly id: string };

function useSuggestions(query: string): Suggestion[] {
  const users = useFilterIndex(userKind);
  const contacts = useFilterIndex(contactKind);
  if (query === '' || isValidAddress(query)) return [];

  return [
    ...filterEntries(users.entries, query)
      .filter(({ isDisabled }) => !isDisabled)
      .map(({ id, name, email }) => ({ id, name, address: email })),
    ...filterEntries(contacts.entries, query).flatMap(({ id, name, emails }) =>
      emails.map(({ value }) => ({ id, name, address: value })),
    ),
  ].slice(0, MAX_SUGGESTION_COUNT);
}

interface RecipientFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A list of addresses as text. The directory completes its last entry, and Enter takes the first suggestion. */
export function RecipientField(props: RecipientFieldProps): ReactNode {
  const { value, onChangeText } = props;
  const inputRef = useRef<TextInput>(null);
  const lastEntryIndex = Math.max(value.lastIndexOf(','), value.lastIndexOf(';')) + 1;
  const suggestions = useSuggestions(value.slice(lastEntryIndex).trim());

  function acceptSuggestion(suggestion: Suggestion | undefined): void {
    if (!suggestion) return;

    onChangeText(`${value.slice(0, lastEntryIndex)} ${formatAddress(suggestion)}, `.trimStart());
    inputRef.current?.focus();
  }

  return (
    <Column gap={4}>
      <TextField
        {...props}
        ref={inputRef}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        blurOnSubmit={false}
        onSubmitEditing={() => acceptSuggestion(suggestions[0])}
      />
      {suggestions.map((suggestion) => (
        <ListRow
          key={`${suggestion.id}/${suggestion.address}`}
          role="button"
          leading={<Avatar id={suggestion.id} name={suggestion.name} size={28} />}
          title={suggestion.name}
          preview={suggestion.address}
          onPress={() => acceptSuggestion(suggestion)}
        />
      ))}
    </Column>
  );
}
