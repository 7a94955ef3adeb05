import { MAX_CHECKLIST_ITEM_LENGTH, type Task } from '@atrium/domain/tasks/rows';
import Plus from '@lucide/icons/icons/plus';
import X from '@lucide/icons/icons/x';
import type { ReactNode } from 'react';

import { Button, IconButton } from '#ui/button.tsx';
import { Checkbox } from '#ui/checkbox.tsx';
import { Field } from '#ui/field.tsx';
import { Row } from '#ui/stack.tsx';
import { TextInput } from '#ui/text-input.tsx';

import { t } from './translations.ts';

type Checklist = Task['checklist'];

const INPUT_STYLE = { flex: 1, minWidth: 0, alignSelf: 'stretch' } as const;

interface ChecklistFieldProps {
  items: Checklist;
  error?: string;
  isDisabled: boolean;
  onChange: (items: Checklist) => void;
}

export function ChecklistField({ items, error, isDisabled, onChange }: ChecklistFieldProps): ReactNode {
  function updateItem(index: number, changes: Partial<Checklist[number]>): void {
    onChange(items.map((item, itemIndex) => (itemIndex === index ? { ...item, ...changes } : item)));
  }

  function addItem(): void {
    onChange([...items, { text: '', isDone: false }]);
  }

  return (
    <Field label={t('checklist')} error={error}>
      {items.map((item, index) => (
        <Row key={index} gap={4}>
          <Checkbox
            label={t('markDone', { title: item.text })}
            isChecked={item.isDone}
            isDisabled={isDisabled}
            onChange={(isDone) => updateItem(index, { isDone })}
          />
          <TextInput
            aria-label={t('item', { number: index + 1 })}
            placeholder={t('item', { number: index + 1 })}
            value={item.text}
            maxLength={MAX_CHECKLIST_ITEM_LENGTH}
            autoFocus={item.text === ''}
            readOnly={isDisabled}
            enterKeyHint="next"
            // By default, Return closes a phone's keyboard.
            submitBehavior="submit"
            style={INPUT_STYLE}
            onChangeText={(text) => updateItem(index, { text })}
            onSubmitEditing={addItem}
          />
          {!isDisabled && (
            <IconButton
              icon={X}
              label={t('removeItem', { number: index + 1 })}
              onPress={() => onChange(items.filter((other) => other !== item))}
            />
          )}
        </Row>
      ))}
      {!isDisabled && <Button icon={Plus} label={t('addItem')} onPress={addItem} />}
    </Field>
  );
}
