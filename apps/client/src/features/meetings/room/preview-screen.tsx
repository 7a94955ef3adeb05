import Settings from '@lucide/icons/icons/settings';
import X from '@lucide/icons/icons/x';
import { type ReactNode, useState } from 'react';

import { DeviceDialog } from '#platform/media/device-dialog.tsx';
import { Button, IconButton } from '#ui/button.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER, RADIUS } from '#ui/tokens.ts';
import { VideoView } from '#ui/video-view.ts';

import { closeActiveSession } from '../active-session.ts';
import { t } from '../translations.ts';
import { CaptureControls, MeetingControl } from './controls.tsx';
import { useMeetingSession, useMeetingState } from './session-context.ts';

export function PreviewScreen(): ReactNode {
  const styles = useStyles();
  const session = useMeetingSession();
  const camera = useMeetingState((state) => state.media.camera);
  const [isChoosingDevices, setIsChoosingDevices] = useState(false);

  return (
    <Column isFlexible justify="center" gap={GUTTER} padding={GUTTER} style={styles.content}>
      <Row gap={8}>
        <Column isFlexible>
          <Text role="heading" variant="title" numberOfLines={2}>
            {session.target.title}
          </Text>
        </Column>
        <IconButton icon={X} label={t('cancel')} onPress={closeActiveSession} />
      </Row>
      <Column isFlexible align="center" justify="center" style={styles.picture}>
        {camera ? (
          <VideoView track={camera} fit="cover" isMirrored />
        ) : (
          <Text color="text2">{t('cameraIsOff')}</Text>
        )}
      </Column>
      <Row justify="center" align="flex-start">
        <CaptureControls />
        <MeetingControl label={t('devices')} icon={Settings} onPress={() => setIsChoosingDevices(true)} />
      </Row>
      <Button variant="primary" isLarge label={t('joinNow')} onPress={() => void session.join()} />
      {isChoosingDevices && (
        <DeviceDialog
          onInputChange={(kind) => void session.localMedia.restartCapture(kind)}
          onClose={() => setIsChoosingDevices(false)}
        />
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  content: { width: '100%', maxWidth: 672, alignSelf: 'center' },
  picture: {
    maxHeight: isPhone ? undefined : 360,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.raised,
  },
}));
