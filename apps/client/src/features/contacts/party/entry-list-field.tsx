import { contactFields, type Entry, ENTRY_LABELS, MAX_ENTRY_COUNT } from '@atrium/domain/contacts/rows';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import Plus from '@lucide/icons/icons/plus';
import Trash from '@lucide/icons/icons/trash';
import { type ReactNode, type Ref, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';

import { useAddressOwner } from '#platform/people/address-lookup.ts';
import { Button } from '#ui/button.tsx';
import { Menu, type MenuItem } from '#ui/menu.tsx';
import { Column } from '#ui/stack.tsx';
import { TextField } from '#ui/text-field.tsx';

import { t } from '../translations.ts';

const BLANK_ENTRY: Entry = { label: 'work', value: '' };

const INPUT_PROPS = {
  phones: { inputMode: 'tel' },
  emails: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  postalAddresses: { multiline: true },
} as const;

type EntryListName = keyof typeof INPUT_PROPS;

interface EntryInputProps {
  ref?: Ref<TextInput>;
  listName: EntryListName;
  partyId: string | undefined;
  index: number;
  entry: Entry;
  error: string | undefined;
  autoFocus: boolean;
  onChange: (entry: Entry) => void;
  onMoveToTop: () => void;
  onRemove: () => void;
}

function EntryInput({
  listName,
  partyId,
  index,
  entry,
  onChange,
  onMoveToTop,
  onRemove,
  ...fieldProps
}: EntryInputProps): ReactNode {
  const owner = useAddressOwner(listName === 'postalAddresses' ? undefined : entry.value);
  const name = index === 0 ? t(listName) : t('numberedEntry', { label: t(listName), number: index + 1 });

  const items: MenuItem[] = [
    ...ENTRY_LABELS.filter((label) => listName === 'phones' || (label !== 'mobile' && label !== 'fax')).map(
      (label) => ({
        label: t(label),
        isChecked: label === entry.label,
        onSelect: () => onChange({ ...entry, label }),
      }),
    ),
    ...(index > 0 ? [{ label: t('makePrimary'), icon: ArrowUp, onSelect: onMoveToTop }] : []),
    { label: t('removeEntry'), icon: Trash, isDestructive: true, onSelect: onRemove },
  ];

  return (
    <TextField
      {...INPUT_PROPS[listName]}
      {...fieldProps}
      label={name}
      hint={owner && owner.id !== partyId ? t('addressInUse', { name: owner.name }) : undefined}
      autoComplete="off"
      value={entry.value}
      trailing={
        <Menu
          label={name}
          items={items}
          renderTrigger={(trigger) => (
            <Button
              {...trigger}
              variant="quiet"
              icon={ChevronDown}
              label={t(entry.label)}
              aria-label={t('entryOptions', { name, label: t(entry.label) })}
              style={styles.labelButton}
            />
          )}
        />
      }
      onChangeText={(value) => onChange({ ...entry, value })}
    />
  );
}

/** Edits one list of the surrounding form. The form's schema drops blank entries. */
export function EntryListField({
  name,
  partyId,
}: {
  name: EntryListName;
  partyId: string | undefined;
}): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Record<EntryListName, Entry[]>, EntryListName>({ name });
  const [addedIndex, setAddedIndex] = useState<number>();

  const entries = value.length === 0 && name !== 'postalAddresses' ? [BLANK_ENTRY] : value;
  const listOthers = (index: number): Entry[] => entries.filter((_entry, otherIndex) => otherIndex !== index);
  // The form's own errors are indexed after blank entries were dropped, so each entry is validated again.
  const errors = entries.map((entry) =>
    fieldState.invalid && entry.value.trim() !== ''
      ? contactFields[name].safeParse([entry]).error?.issues[0]?.message
      : undefined,
  );

  function addEntry(): void {
    setAddedIndex(entries.length);
    onChange([...entries, BLANK_ENTRY]);
  }

  return (
    <Column gap={8}>
      {entries.map((entry, index) => (
        <EntryInput
          key={index}
          ref={index === Math.max(0, errors.findIndex(Boolean)) ? ref : undefined}
          listName={name}
          partyId={partyId}
          index={index}
          entry={entry}
          error={errors[index]}
          autoFocus={index === addedIndex}
          onChange={(changed) =>
            onChange(entries.map((other, otherIndex) => (otherIndex === index ? changed : other)))
          }
          onMoveToTop={() => onChange([entry, ...listOthers(index)])}
          onRemove={() => onChange(listOthers(index))}
        />
      ))}
      {entries.length < MAX_ENTRY_COUNT && entries.at(-1)?.value !== '' && (
        <Button
          variant="link"
          icon={Plus}
          label={t(`${name}Add`)}
          style={styles.addButton}
          onPress={addEntry}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  labelButton: { flexDirection: 'row-reverse', marginEnd: 1 },
  addButton: { alignSelf: 'flex-start', marginStart: -8 },
});
