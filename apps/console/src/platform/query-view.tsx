import { Alert, Button, Center, Loader } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { describeError } from './errors.ts';
import { t } from './translations.ts';

/** Shows a query's loading and error states, and `children` once it has data. */
export function QueryView<TData>({
  query,
  children,
}: {
  query: UseQueryResult<TData>;
  children: (data: TData) => ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);

  return query.isError ? (
    <Alert color="red" title={describeError(query.error)}>
      <Button variant="default" onClick={() => void query.refetch()}>
        {t('retry')}
      </Button>
    </Alert>
  ) : (
    <Center p="xl" role="status" aria-label={t('loading')}>
      <Loader size="sm" />
    </Center>
  );
}
