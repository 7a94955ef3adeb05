import Hand from '@lucide/icons/icons/hand';
import LogOut from '@lucide/icons/icons/log-out';
import MessageSquare from '@lucide/icons/icons/message-square';
import Mic from '@lucide/icons/icons/mic';
import MicOff from '@lucide/icons/icons/mic-off';
import PhoneOff from '@lucide/icons/icons/phone-off';
import ScreenShare from '@lucide/icons/icons/screen-share';
import Users from '@lucide/icons/icons/users';
import Video from '@lucide/icons/icons/video';
import VideoOff from '@lucide/icons/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CallControl, type CallControlProps } from '#ui/call-control.tsx';
import { Menu } from '#ui/menu.tsx';
import { Row } from '#ui/stack.tsx';
import { useTheme } from '#ui/theme.tsx';

import { closeActiveSession } from '../active-session.ts';
import { type Panel, selectIsHost, selectPresenter } from '../session/state.ts';
import { t } from '../translations.ts';
import { useMeetingSession, useMeetingState } from './session-context.ts';

export function MeetingControl(props: CallControlProps): ReactNode {
  return <CallControl {...props} size={56} style={styles.control} />;
}

export function CaptureControls(): ReactNode {
  const { localMedia } = useMeetingSession();
  const { isMuted, camera } = useMeetingState((state) => state.media);

  return (
    <>
      <MeetingControl
        label={t(isMuted ? 'unmute' : 'mute')}
        aria-label={t('mute')}
        icon={isMuted ? MicOff : Mic}
        isOn={isMuted}
        onPress={() => void localMedia.setMuted(!isMuted)}
      />
      <MeetingControl
        label={t('camera')}
        aria-label={t('cameraOff')}
        icon={camera ? Video : VideoOff}
        isOn={!camera}
        onPress={() => localMedia.toggleCapture('camera')}
      />
    </>
  );
}

function LeaveControl(): ReactNode {
  const session = useMeetingSession();
  const canEnd = useMeetingState(
    (state) => selectIsHost(state) && state.connection === 'joined' && state.room?.participants.length !== 1,
  );
  const controlProps = { label: t('leave'), icon: LogOut, variant: 'hangUp' } as const;

  function endMeeting(): void {
    session.runHostAction({ type: 'end' });
    closeActiveSession();
  }

  if (session.target.isGuest) return <MeetingControl {...controlProps} onPress={() => session.leave()} />;
  if (!canEnd) return <MeetingControl {...controlProps} onPress={closeActiveSession} />;

  return (
    <Menu
      label={t('leave')}
      items={[
        { label: t('leaveMeeting'), icon: LogOut, onSelect: closeActiveSession },
        { label: t('endMeeting'), icon: PhoneOff, isDestructive: true, onSelect: endMeeting },
      ]}
      renderTrigger={(trigger) => <MeetingControl {...controlProps} {...trigger} />}
    />
  );
}

export function RoomControls({ participantCount }: { participantCount: number }): ReactNode {
  const { isPhone } = useTheme();
  const session = useMeetingSession();
  const { screen, isHandRaised } = useMeetingState((state) => state.media);
  const presenter = useMeetingState(selectPresenter);
  const openPanel = useMeetingState((state) => state.panel);
  const unreadCount = useMeetingState((state) => state.unreadCount);
  const togglePanel = (panel: Panel): void => session.setPanel(panel === openPanel ? undefined : panel);

  return (
    <Row justify="center" align="flex-start" style={styles.bar}>
      <CaptureControls />
      <MeetingControl
        label={t('share')}
        icon={ScreenShare}
        isOn={screen !== undefined}
        isDisabled={!screen && (!session.ports.meetings.captureScreen || presenter !== undefined)}
        onPress={() => session.localMedia.toggleCapture('screen')}
      />
      {!isPhone && (
        <>
          <MeetingControl
            label={t('raiseHand')}
            icon={Hand}
            isOn={isHandRaised}
            onPress={() => session.localMedia.toggleHand()}
          />
          <MeetingControl
            label={t(unreadCount > 0 ? 'unreadChat' : 'chat', { count: unreadCount })}
            icon={MessageSquare}
            onPress={() => togglePanel('chat')}
          />
        </>
      )}
      <MeetingControl
        label={t('peopleCount', { count: participantCount })}
        icon={Users}
        onPress={() => togglePanel('people')}
      />
      <LeaveControl />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 4, paddingVertical: 16 },
  control: { flex: 1, maxWidth: 84 },
});
