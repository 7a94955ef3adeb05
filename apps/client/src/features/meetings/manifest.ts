import { defineTranslations } from '@atrium/domain/engine/i18n';
import { meetingsDomain } from '@atrium/domain/meetings/module';
import { meetingKind } from '@atrium/domain/meetings/rows';
import Video from '@lucide/icons/icons/video';

import { defineLink, type Feature } from '#platform/feature.ts';

import { closeActiveSession } from './active-session.ts';
import { meetingSlots } from './slots.tsx';

// The feature's other text stays out of the first download.
const t = defineTranslations('meetingsManifest', {
  meetings: 'Meetings',
  newMeeting: 'New meeting',
  joinMeeting: 'Join a meeting',
});

export const meetingsFeature: Feature = {
  module: meetingsDomain.name,
  domain: meetingsDomain,
  sendsNotifications: true,
  destination: {
    label: t('meetings'),
    icon: Video,
    href: '/meetings',
    isFullScreen: (pathname) => pathname.endsWith('/new'),
    hotkey: 'v',
    placement: 'tab',
  },
  screens: [{ label: t('joinMeeting'), icon: Video, href: '/meetings/join' }],
  createActions: [{ label: t('newMeeting'), icon: Video, href: '/meetings/new' }],
  links: [
    defineLink({
      kind: meetingKind,
      label: t('meetings'),
      icon: Video,
      getHref: (meeting) => `/meetings/${meeting.id}`,
    }),
  ],
  slots: meetingSlots,
  start: () => closeActiveSession,
};
