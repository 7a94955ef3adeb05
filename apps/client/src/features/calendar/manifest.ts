import { calendarDomain } from '@atrium/domain/calendar/module';
import { eventKind } from '@atrium/domain/calendar/rows';
import { defineTranslations } from '@atrium/domain/engine/i18n';
import Calendar from '@lucide/icons/icons/calendar';

import { defineLink, type Feature } from '#platform/feature.ts';

import { ItemActions } from './item-actions.tsx';
import { getCalendarComponent } from './lazy.ts';

const t = defineTranslations('calendarManifest', {
  calendar: 'Calendar',
  events: 'Events',
  newEvent: 'New event',
});

export const calendarFeature: Feature = {
  module: calendarDomain.name,
  domain: calendarDomain,
  sendsNotifications: true,
  destination: {
    label: t('calendar'),
    icon: Calendar,
    href: '/calendar',
    hotkey: 'l',
    placement: 'more',
    isFullScreen: (pathname) => pathname !== '/calendar',
  },
  createActions: [{ label: t('newEvent'), icon: Calendar, href: '/calendar/new' }],
  links: [
    defineLink({
      kind: eventKind,
      label: t('events'),
      icon: Calendar,
      getHref: (event) => `/calendar/${event.id}`,
    }),
  ],
  slots: { 'item.actions': ItemActions, 'mail.invitation': getCalendarComponent('InvitationCard') },
};
