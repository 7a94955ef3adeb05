import { getMeetingUrl } from '@atrium/domain/meetings/codes';
import Hand from '@lucide/icons/icons/hand';
import Link from '@lucide/icons/icons/link';
import MessageSquare from '@lucide/icons/icons/message-square';
import PictureInPicture2 from '@lucide/icons/icons/picture-in-picture-2';
import Settings from '@lucide/icons/icons/settings';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeviceDialog } from '#platform/media/device-dialog.tsx';
import { CountBadge } from '#ui/badge.tsx';
import { MenuButton, type MenuItem } from '#ui/menu.tsx';
import { useTheme } from '#ui/theme.tsx';

import { copyLink } from '../copy-link.ts';
import { selectFeaturedVideo } from '../session/state.ts';
import { t } from '../translations.ts';
import { useMeetingSession, useMeetingState } from './session-context.ts';

/** On phones it also holds the controls for which the bar has no room. */
export function OptionsMenu(): ReactNode {
  const { isPhone } = useTheme();
  const session = useMeetingSession();
  const isHandRaised = useMeetingState((state) => state.media.isHandRaised);
  const unreadCount = useMeetingState((state) => state.unreadCount);
  const hasVideo = useMeetingState((state) => selectFeaturedVideo(state) !== undefined);
  const [isChoosingDevices, setIsChoosingDevices] = useState(false);
  const { serverUrl, workspaceId, code } = session.target;

  const items: MenuItem[] = [
    {
      label: t('copyLink'),
      icon: Link,
      onSelect: () => copyLink(getMeetingUrl(serverUrl, workspaceId, code)),
    },
    { label: t('devices'), icon: Settings, onSelect: () => setIsChoosingDevices(true) },
  ];
  if (isPhone) {
    items.unshift(
      {
        label: t(isHandRaised ? 'lowerHand' : 'raiseHand'),
        icon: Hand,
        onSelect: () => session.localMedia.toggleHand(),
      },
      {
        label: t(unreadCount > 0 ? 'unreadChat' : 'chat', { count: unreadCount }),
        icon: MessageSquare,
        onSelect: () => session.setPanel('chat'),
      },
    );
  }
  if (hasVideo && session.ports.meetings.pictureInPicture) {
    items.push({
      label: t('pictureInPicture'),
      icon: PictureInPicture2,
      onSelect: () => session.visibleVideos.openPictureInPicture(),
    });
  }

  return (
    <View>
      <MenuButton label={t('moreOptions')} items={items} />
      {isPhone && unreadCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={unreadCount} />
        </View>
      )}
      {isChoosingDevices && (
        <DeviceDialog
          onInputChange={(kind) => void session.localMedia.restartCapture(kind)}
          onClose={() => setIsChoosingDevices(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: 0, end: 0, pointerEvents: 'none' } });
