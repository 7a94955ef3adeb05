import type { ImportReport } from '@atrium/domain/imports/protocol';
import { describeRemark, listRemarks, listReportTotals } from '@atrium/domain/imports/translations';
import { type ReactNode, useMemo } from 'react';

import { List } from '#ui/list.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

export function ReportView({ report }: { report: ImportReport }): ReactNode {
  const styles = useStyles();
  const remarks = useMemo(() => listRemarks(report), [report]);

  const summary = (
    <Column gap={12} padding={GUTTER}>
      <Row gap={8} role="status" style={styles.totals}>
        {listReportTotals(report).map(({ label, countText }) => (
          <Column
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${countText}`}
            style={styles.total}
          >
            <Text variant="title">{countText}</Text>
            <Text variant="label" color="text2">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      {report.notes.map((note) => (
        <Text key={note} variant="label" color="text3">
          {note}
        </Text>
      ))}
    </Column>
  );
  if (remarks.length === 0) return summary;

  return (
    <List
      data={remarks}
      estimatedItemSize={64}
      ListHeaderComponent={summary}
      renderItem={({ item: remark }) => (
        <Column gap={2} style={styles.remark}>
          <Text variant="label" weight={600} color={remark.isRefusal ? 'danger' : 'warning'}>
            {describeRemark(remark)}
          </Text>
          <Text variant="label" color="text2" selectable>
            {remark.reason}
          </Text>
        </Column>
      )}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  totals: { flexWrap: 'wrap' },
  total: { flexGrow: 1 },
  remark: { marginHorizontal: GUTTER, paddingVertical: 12, borderTopWidth: 1, borderColor: colors.line },
}));
