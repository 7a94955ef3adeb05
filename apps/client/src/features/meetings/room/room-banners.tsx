import type { RoomView } from '@atrium/domain/meetings/protocol';
import DoorOpen from '@lucide/icons/icons/door-open';
import Radio from '@lucide/icons/icons/radio';
import ScreenShare from '@lucide/icons/icons/screen-share';
import WifiOff from '@lucide/icons/icons/wifi-off';
import type { ReactNode } from 'react';

import { Banner } from '#ui/banner.tsx';
import { Button } from '#ui/button.tsx';

import { t } from '../translations.ts';
import { LobbyActions } from './people-panel.tsx';
import { useMeetingSession, useMeetingState } from './session-context.ts';

export function RoomBanners({ room: { lobby, liveAudienceUrl } }: { room: RoomView }): ReactNode {
  const session = useMeetingSession();
  const isReconnecting = useMeetingState(({ connection }) => connection === 'reconnecting');
  const isSharing = useMeetingState(({ media }) => media.screen !== undefined);
  const [firstWaiting] = lobby;

  return (
    <>
      {isReconnecting && <Banner isInset tone="warning" icon={WifiOff} title={t('reconnecting')} />}
      {liveAudienceUrl !== null && <Banner isInset tone="danger" icon={Radio} title={t('isLive')} />}
      {isSharing && (
        <Banner
          isInset
          tone="success"
          icon={ScreenShare}
          title={t('youAreSharing')}
          action={
            <Button label={t('stopSharing')} onPress={() => session.localMedia.stopCapture('screen')} />
          }
        />
      )}
      {firstWaiting && (
        <Banner
          isInset
          tone="accent"
          icon={DoorOpen}
          title={t('isWaiting', {
            count: lobby.length,
            name: t(`${firstWaiting.role}Label`, { name: firstWaiting.name }),
          })}
          action={
            lobby.length === 1 ? (
              <LobbyActions participant={firstWaiting} />
            ) : (
              <Button label={t('view')} onPress={() => session.setPanel('people')} />
            )
          }
        />
      )}
    </>
  );
}
