import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '#ui/avatar.tsx';
import { Column } from '#ui/stack.tsx';
import { COLORS } from '#ui/tokens.ts';
import { VideoView } from '#ui/video-view.ts';

import { selectFeaturedParticipant, selectFeaturedTrack } from '../session/state.ts';
import { t } from '../translations.ts';
import { useMeetingSession, useMeetingState } from './session-context.ts';

/** Shows the presenter or the speaker after the person leaves the app. */
export function PhonePictureInPicture(): ReactNode {
  const { ports, visibleVideos } = useMeetingSession();
  const { PictureInPictureView } = ports.meetings;
  const participant = useMeetingState(selectFeaturedParticipant);
  const track = useMeetingState(selectFeaturedTrack);
  // While the person shares their screen, the window would cover what they are showing.
  const isEnabled = useMeetingState(({ outcome, media }) => !outcome && !media.screen);
  const receiveVideo = useCallback(() => visibleVideos.receiveFeaturedVideo(), [visibleVideos]);
  if (!PictureInPictureView || !participant || !isEnabled) return null;

  return (
    <PictureInPictureView track={track} receiveVideo={receiveVideo}>
      <Column
        isFlexible
        align="center"
        justify="center"
        aria-label={t('pictureInPicture')}
        style={styles.window}
      >
        {track ? (
          <VideoView track={track} fit="contain" isTopmost />
        ) : (
          <Avatar id={participant.id} name={participant.name} size={56} />
        )}
      </Column>
    </PictureInPictureView>
  );
}

const styles = StyleSheet.create({ window: { backgroundColor: COLORS.dark.panel } });
