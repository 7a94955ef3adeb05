import { translateMessage } from '@atrium/domain/engine/i18n';
import type { CloseReason } from '@atrium/domain/meetings/protocol';
import DoorOpen from '@lucide/icons/icons/door-open';
import Video from '@lucide/icons/icons/video';
import VideoOff from '@lucide/icons/icons/video-off';
import type { ReactNode } from 'react';

import { Button } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { Row } from '#ui/stack.tsx';

import { closeActiveSession } from '../active-session.ts';
import { openSession } from '../session/open-session.ts';
import { t } from '../translations.ts';
import { useMeetingSession, useMeetingState } from './session-context.ts';

const REJOINABLE_REASONS: readonly CloseReason[] = ['left', 'replaced', 'unavailable'];

export function WaitingScreen(): ReactNode {
  const { title } = useMeetingSession().target;
  const isInLobby = useMeetingState(({ connection }) => connection === 'waiting');
  const action = <Button isLarge label={t('cancel')} onPress={closeActiveSession} />;

  return isInLobby ? (
    <EmptyState icon={DoorOpen} title={t('waitingTitle')} message={t('waitingMessage')} action={action} />
  ) : (
    <EmptyState icon={Video} title={t('connecting')} message={title} action={action} />
  );
}

export function OutcomeScreen({ reason, detail }: { reason: CloseReason; detail?: string }): ReactNode {
  const { ports, target } = useMeetingSession();

  return (
    <EmptyState
      icon={VideoOff}
      title={t(`${reason}Title`)}
      message={detail === undefined ? t(`${reason}Message`) : translateMessage(detail)}
      action={
        <Row gap={8}>
          <Button isLarge label={t('close')} onPress={closeActiveSession} />
          {REJOINABLE_REASONS.includes(reason) && (
            <Button
              variant="primary"
              isLarge
              label={t('rejoin')}
              onPress={() => void openSession(ports, target)}
            />
          )}
        </Row>
      }
    />
  );
}
