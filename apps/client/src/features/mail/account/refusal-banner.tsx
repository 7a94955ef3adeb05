import { undoRefusedChanges } from '@atrium/domain/mail/requests';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import type { ReactNode } from 'react';

import { useClient } from '#platform/data/client.ts';
import { showError } from '#platform/errors.ts';
import { Banner } from '#ui/banner.tsx';
import { Button } from '#ui/button.tsx';

import { t } from '../translations.ts';

export function RefusalBanner({ refusal }: { refusal: string }): ReactNode {
  const { api } = useClient();

  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('refusedTitle')}
      message={t('refusedMessage', { refusal })}
      action={
        <Button
          label={t('undo')}
          aria-label={t('undoRefused')}
          onPress={() => void api.sendRequest(undoRefusedChanges, {}).catch(showError)}
        />
      }
    />
  );
}
