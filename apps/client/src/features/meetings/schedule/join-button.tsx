import type { Meeting } from '@atrium/domain/meetings/rows';
import type { ReactNode } from 'react';

import { useAppServices } from '#platform/app.ts';
import { useClient, useIsOffline } from '#platform/data/client.ts';
import { Button } from '#ui/button.tsx';

import { createMemberTarget, openSession } from '../session/open-session.ts';
import { t } from '../translations.ts';

export function JoinButton({ meeting, isLarge }: { meeting: Meeting; isLarge?: boolean }): ReactNode {
  const client = useClient();
  const { ports } = useAppServices();
  const isOffline = useIsOffline();
  const { title, code, isInProgress } = meeting;

  return (
    <Button
      label={t('join')}
      aria-label={t('joinMeeting', { title })}
      variant={isLarge || isInProgress ? 'primary' : 'secondary'}
      isLarge={isLarge}
      isDisabled={isOffline || code === null}
      onPress={() => code !== null && void openSession(ports, createMemberTarget(client, title, code))}
    />
  );
}
