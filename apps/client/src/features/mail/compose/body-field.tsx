import type { Link } from '@atrium/domain/engine/kind';
import Italic from '@lucide/icons/icons/italic';
import Bold from '@lucide/icons/icons/letter-b';
import List from '@lucide/icons/icons/list';
import { type ReactNode, useRef, useState } from 'react';
import { type TextInput as NativeTextInput, StyleSheet } from 'react-native';

import { Slot } from '#platform/slot.tsx';
import { IconButton } from '#ui/button.tsx';
import { Row } from '#ui/stack.tsx';
import { TextInput } from '#ui/text-input.tsx';

import { t } from '../translations.ts';

interface Selection {
  readonly start: number;
  readonly end: number;
}

const TEXT_START: Selection = { start: 0, end: 0 };

interface BodyFieldProps {
  text: string;
  autoFocus: boolean;
  /** A message of the thread, for tools that draft text. */
  context: Link | undefined;
  /** Further buttons of the toolbar. */
  actions: ReactNode;
  onChange: (text: string) => void;
}

/** The mail's Markdown text, with buttons that format the selection. */
export function BodyField({ text, autoFocus, context, actions, onChange }: BodyFieldProps): ReactNode {
  const inputRef = useRef<NativeTextInput>(null);
  const selectionRef = useRef(TEXT_START);
  // It is set only until the input has applied it, since a controlled selection makes typing lag on phones.
  const [requestedSelection, setRequestedSelection] = useState<Selection | undefined>(TEXT_START);

  function replaceRange({ start, end }: Selection, replacement: string, newSelection: Selection): void {
    onChange(`${text.slice(0, start)}${replacement}${text.slice(end)}`);
    inputRef.current?.focus();
    setRequestedSelection(newSelection);
  }

  function insertText(insertion: string, range = selectionRef.current): void {
    const caretIndex = range.start + insertion.length;
    replaceRange(range, insertion, { start: caretIndex, end: caretIndex });
  }

  function wrapSelection(marker: string): void {
    const { start } = selectionRef.current;
    const selectedText = text.slice(start, selectionRef.current.end).trimEnd();
    const end = start + selectedText.length;
    replaceRange({ start, end }, `${marker}${selectedText}${marker}`, {
      start: start + marker.length,
      end: end + marker.length,
    });
  }

  function addBullets(): void {
    const { end } = selectionRef.current;
    const start = text.slice(0, selectionRef.current.start).lastIndexOf('\n') + 1;
    insertText(text.slice(start, end).replace(/^/gm, '- '), { start, end });
  }

  return (
    <>
      <Row role="toolbar" gap={4}>
        <IconButton icon={Bold} label={t('bold')} onPress={() => wrapSelection('**')} />
        <IconButton icon={Italic} label={t('italic')} onPress={() => wrapSelection('*')} />
        <IconButton icon={List} label={t('list')} onPress={addBullets} />
        {actions}
        <Slot name="composer.tools" context={context} onInsert={(insertion) => insertText(insertion)} />
      </Row>
      <TextInput
        ref={inputRef}
        aria-label={t('text')}
        placeholder={t('textPlaceholder')}
        multiline
        autoFocus={autoFocus}
        value={text}
        selection={requestedSelection}
        style={styles.input}
        onChangeText={(newText) => {
          setRequestedSelection(undefined);
          onChange(newText);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setRequestedSelection(undefined);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, flexBasis: 'auto', minHeight: 200, textAlignVertical: 'top' },
});
