import { findMappingError, listNotationQuestions } from '@atrium/domain/imports/mapping';
import { describeColumn, describeQuestion, t } from '@atrium/domain/imports/translations';
import type { ImportFlow, PreviewState } from '@atrium/sync/api/import-flow';
import { Alert, Group, NativeSelect, Radio, Text } from '@mantine/core';
import type { ReactNode } from 'react';

export function MappingFields({ flow, state }: { flow: ImportFlow; state: PreviewState }): ReactNode {
  const { file, preview, notation } = state;
  const mappingError = findMappingError(preview);

  const questionFields = listNotationQuestions(preview).map((question) => {
    const { label, options } = describeQuestion(question);
    return (
      <Radio.Group
        key={question.option}
        label={label}
        value={notation[question.option] ?? null}
        onChange={(answer) => flow.answerQuestion(question.option, answer)}
      >
        <Group mt="xs">
          {options.map((option) => (
            <Radio key={option.value} {...option} />
          ))}
        </Group>
      </Radio.Group>
    );
  });

  const columnFields = preview.columns.map((column, index) => {
    const { label, hint, value, options } = describeColumn(column, preview);
    return (
      column.examples.length > 0 && (
        <NativeSelect
          key={index}
          label={label}
          description={hint}
          data={options}
          value={value}
          onChange={(event) => flow.mapColumn(index, event.currentTarget.value || null)}
        />
      )
    );
  });

  return (
    <>
      <div>
        <Text fw={600} truncate>
          {file.name}
        </Text>
        <Text size="sm" c="dimmed">
          {t('mappingHint', { count: preview.rowCount })}
        </Text>
      </div>
      {preview.notes.map((note) => (
        <Alert key={note}>{note}</Alert>
      ))}
      {mappingError && <Alert color="red">{mappingError}</Alert>}
      {questionFields}
      {columnFields}
    </>
  );
}
