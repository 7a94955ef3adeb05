import { translateMessage } from '@atrium/domain/engine/i18n';
import type { ReactNode } from 'react';

import { useIsOffline } from '#platform/data/client.ts';
import type { RequestResult } from '#platform/data/request-result.ts';
import { Button } from '#ui/button.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';

import { t } from './translations.ts';

interface SettingRowProps {
  label?: string;
  description?: string;
  children?: ReactNode;
}

export function SettingRow({ label, description, children }: SettingRowProps): ReactNode {
  return (
    <Row gap={12}>
      <Column isFlexible>
        {label ? <Text>{label}</Text> : null}
        {description ? (
          <Text variant="label" color="text3">
            {description}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

/** The loading, offline and error states of a `result` without data. */
export function PendingRow({
  label,
  result: { problem, reload },
}: {
  label?: string;
  result: RequestResult<unknown>;
}): ReactNode {
  const isOffline = useIsOffline();
  if (isOffline || !problem) {
    return <SettingRow label={label} description={t(isOffline ? 'needsConnection' : 'loading')} />;
  }

  return (
    <SettingRow label={label} description={translateMessage(problem.detail)}>
      <Button label={t('retry')} onPress={reload} />
    </SettingRow>
  );
}
