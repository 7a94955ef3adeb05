import { getTwoStepStatus } from '@atrium/domain/auth/account-requests';
import { listSignInStates, setTwoStepRequired } from '@atrium/domain/auth/admin-requests';
import { Switch } from '@mantine/core';
import type { ReactNode } from 'react';

import { useRequest, useRequestResult } from '#platform/api.ts';
import { askForConfirmation } from '#platform/confirm.tsx';
import { QueryView } from '#platform/query-view.tsx';
import { Section } from '#platform/section.tsx';

import { t } from './translations.ts';

export default function TwoStepSection(): ReactNode {
  const status = useRequestResult(getTwoStepStatus, {});
  const states = useRequestResult(listSignInStates, {}).data?.states;
  const update = useRequest(setTwoStepRequired);
  const adoption =
    states &&
    t('twoStepAdoption', {
      enabledCount: states.filter((state) => state.hasTwoStep).length,
      userCount: states.length,
    });

  function confirmRequirement(): void {
    askForConfirmation({
      title: t('requireTitle'),
      message: t('requireMessage'),
      confirmLabel: t('require'),
      onConfirm: () => update.mutate({ isRequired: true }),
    });
  }

  return (
    <Section title={t('twoStep')} description={t('twoStepDescription')}>
      <QueryView query={status}>
        {({ isRequired }) => (
          <Switch
            label={t('requireTwoStep')}
            description={adoption}
            checked={isRequired}
            disabled={update.isPending}
            onChange={() => (isRequired ? update.mutate({ isRequired: false }) : confirmRequirement())}
          />
        )}
      </QueryView>
    </Section>
  );
}
