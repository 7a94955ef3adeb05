import { findMappingError, listNotationQuestions } from '@atrium/domain/imports/mapping';
import { describeColumn, describeQuestion, t } from '@atrium/domain/imports/translations';
import type { ImportFlow, PreviewState } from '@atrium/sync/api/import-flow';
import FileSpreadsheet from '@lucide/icons/icons/file-spreadsheet';
import Info from '@lucide/icons/icons/info';
import type { ReactNode } from 'react';

import { Banner } from '#ui/banner.tsx';
import { Icon } from '#ui/icon.tsx';
import { SelectField } from '#ui/select-field.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';

export function MappingForm({ flow, state }: { flow: ImportFlow; state: PreviewState }): ReactNode {
  const styles = useStyles();
  const { file, preview, notation } = state;
  const mappingError = findMappingError(preview);

  return (
    <>
      <Row gap={12}>
        <Icon glyph={FileSpreadsheet} size={24} />
        <Column isFlexible>
          <Text weight={600} numberOfLines={1}>
            {file.name}
          </Text>
          <Text variant="label" color="text3">
            {t(preview.columns.length > 0 ? 'mappingHint' : 'rowCount', { count: preview.rowCount })}
          </Text>
        </Column>
      </Row>
      {preview.notes.map((note) => (
        <Banner key={note} isInset tone="accent" icon={Info} title={note} />
      ))}
      {mappingError ? <Banner isInset tone="warning" icon={Info} title={mappingError} /> : null}
      {listNotationQuestions(preview).map((question) => (
        <Column key={question.option} style={styles.question}>
          <SelectField
            {...describeQuestion(question)}
            value={notation[question.option]}
            onChange={(answer) => flow.answerQuestion(question.option, answer)}
          />
        </Column>
      ))}
      {preview.columns.map(
        (column, index) =>
          column.examples.length > 0 && (
            <SelectField
              key={index}
              {...describeColumn(column, preview)}
              onChange={(key) => flow.mapColumn(index, key || null)}
            />
          ),
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors, controlRadius }) => ({
  question: { padding: 12, borderRadius: controlRadius, backgroundColor: colors.warningSoft },
}));
