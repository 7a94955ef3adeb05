import { callsDomain } from '@atrium/domain/calls/module';
import { callKind } from '@atrium/domain/calls/rows';
import Phone from '@lucide/icons/icons/phone';

import { defineLink, type Feature } from '#platform/feature.ts';

import { ConversationCallButton } from './conversation-call-button.tsx';
import { getCallsComponent } from './lazy.ts';
import { startLine } from './line/start-line.ts';
import { CallBarFill, CallOverlayFill } from './slots.tsx';
import { t } from './translations.ts';
import { UnheardBadge } from './unheard-badge.tsx';

export const callsFeature: Feature = {
  module: callsDomain.name,
  domain: callsDomain,
  sendsNotifications: true,
  destination: {
    label: t('calls'),
    icon: Phone,
    href: '/calls',
    hotkey: 'p',
    placement: 'tab',
    Badge: UnheardBadge,
    isFullScreen: (pathname) => pathname !== '/calls',
  },
  start: startLine,
  slots: {
    'shell.footer': CallBarFill,
    'shell.overlay': CallOverlayFill,
    'conversation.actions': ConversationCallButton,
    'contact.actions': getCallsComponent('CallButton'),
  },
  screens: [{ label: t('dialer'), icon: Phone, href: '/calls/dialer' }],
  links: [
    defineLink({
      kind: callKind,
      label: t('calls'),
      icon: Phone,
      hasNumberInTitle: true,
      getHref: ({ id }) => `/calls?callId=${id}`,
    }),
  ],
};
