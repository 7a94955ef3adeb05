import type { ParticipantView, TileRequest } from '@atrium/domain/meetings/protocol';
import ScreenShare from '@lucide/icons/icons/screen-share';
import { type ReactNode, useEffect } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { getFirstName } from '#platform/people/directory.ts';
import { Avatar } from '#ui/avatar.tsx';
import { Icon } from '#ui/icon.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { VideoView } from '#ui/video-view.ts';

import { selectTrack } from '../session/state.ts';
import { t } from '../translations.ts';
import { chooseQuality, type Size } from './grid-layout.ts';
import { StatusIcon, useAudioStatus, useParticipantLabel } from './participant-status.tsx';
import { useMeetingSession, useMeetingState } from './session-context.ts';

/** Denser screens gain nothing visible from a larger layer. */
const MAX_PIXEL_RATIO = 2;
const MAX_AVATAR_SIZE = 96;

/** The video is received for as long as this is mounted. */
function ParticipantVideo({ participantId, source, quality }: TileRequest): ReactNode {
  const { visibleVideos } = useMeetingSession();
  const track = useMeetingState((state) => selectTrack(state, participantId, source));
  const isSelf = useMeetingState(({ selfId }) => selfId === participantId);

  useEffect(
    () => visibleVideos.addTile({ participantId, source, quality }),
    [visibleVideos, participantId, source, quality],
  );

  return (
    track && <VideoView track={track} fit={source === 'screen' ? 'contain' : 'cover'} isMirrored={isSelf} />
  );
}

export function CameraTile({ participant, size }: { participant: ParticipantView; size: Size }): ReactNode {
  const styles = useStyles();
  const label = useParticipantLabel(participant);
  const audioStatus = useAudioStatus(participant);
  const { id, name, isCameraOn, isHandRaised } = participant;
  const quality = chooseQuality(size.height * Math.min(PixelRatio.get(), MAX_PIXEL_RATIO));

  return (
    <View role="group" aria-label={label} style={[styles.tile, styles.cameraTile, size]}>
      <Avatar
        id={id}
        name={name}
        size={Math.min(MAX_AVATAR_SIZE, Math.round(Math.min(size.width, size.height) / 3))}
      />
      {isCameraOn && <ParticipantVideo participantId={id} source="camera" quality={quality} />}
      <Row gap={4} style={styles.nameTag}>
        <StatusIcon status={audioStatus} size={12} />
        <Text variant="caption" weight={500} numberOfLines={1} style={styles.name}>
          {label}
        </Text>
      </Row>
      {isHandRaised && (
        <View style={styles.hand}>
          <StatusIcon status="handRaised" size={16} />
        </View>
      )}
      {audioStatus === 'speaking' && <View style={[StyleSheet.absoluteFill, styles.speakerRing]} />}
    </View>
  );
}

export function ScreenTile({
  presenter,
  action,
}: {
  presenter: ParticipantView;
  action?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const label = t('isSharing', { name: getFirstName(presenter.name) });

  return (
    <Column isFlexible role="group" aria-label={label} style={styles.tile}>
      <Column isFlexible>
        <ParticipantVideo participantId={presenter.id} source="screen" quality="high" />
      </Column>
      <Row gap={6} style={styles.caption}>
        <Icon glyph={ScreenShare} size={12} />
        <Column isFlexible>
          <Text variant="caption" weight={500} numberOfLines={1}>
            {label}
          </Text>
        </Column>
        {action}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.raised },
  cameraTile: { alignItems: 'center', justifyContent: 'center' },
  nameTag: {
    position: 'absolute',
    start: 8,
    bottom: 8,
    maxWidth: '90%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.row,
    backgroundColor: colors.panel,
  },
  name: { flexShrink: 1 },
  hand: {
    position: 'absolute',
    top: 8,
    start: 8,
    padding: 8,
    borderRadius: RADIUS.full,
    backgroundColor: colors.warningSoft,
  },
  speakerRing: {
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  caption: { minHeight: 32, paddingStart: 12 },
}));
