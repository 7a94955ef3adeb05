import type { ImportReport } from '@atrium/domain/imports/protocol';
import { describeRemark, listRemarks, listReportTotals, t } from '@atrium/domain/imports/translations';
import { Button, Group, Pagination, Stack, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';

const REMARKS_PER_PAGE = 8;

export function ReportView({ report, onDone }: { report: ImportReport; onDone: () => void }): ReactNode {
  const [pageNumber, setPageNumber] = useState(1);
  const remarks = listRemarks(report);

  return (
    <Stack>
      <Group grow role="status">
        {listReportTotals(report).map(({ label, countText }) => (
          <div key={label} role="group" aria-label={`${label}: ${countText}`}>
            <Text size="xl" fw={600}>
              {countText}
            </Text>
            <Text size="sm" c="dimmed">
              {label}
            </Text>
          </div>
        ))}
      </Group>
      {report.notes.map((note) => (
        <Text key={note} size="sm" c="dimmed">
          {note}
        </Text>
      ))}
      {remarks.slice((pageNumber - 1) * REMARKS_PER_PAGE, pageNumber * REMARKS_PER_PAGE).map((remark) => (
        <div key={remark.id}>
          <Text size="sm" fw={600}>
            {describeRemark(remark)}
          </Text>
          <Text size="sm">{remark.reason}</Text>
        </div>
      ))}
      <Pagination
        hideWithOnePage
        withControls={false}
        total={Math.ceil(remarks.length / REMARKS_PER_PAGE)}
        value={pageNumber}
        onChange={setPageNumber}
      />
      <Group justify="flex-end">
        <Button onClick={onDone}>{t('done')}</Button>
      </Group>
    </Stack>
  );
}
