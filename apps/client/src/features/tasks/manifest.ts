import { tasksDomain } from '@atrium/domain/tasks/module';
import { taskKind } from '@atrium/domain/tasks/rows';
import SquareCheck from '@lucide/icons/icons/square-check';

import { defineLink, type Feature } from '#platform/feature.ts';

import { DueCount } from './due-count.tsx';
import { ItemActions } from './item-actions.tsx';
import { t } from './translations.ts';

export const tasksFeature: Feature = {
  module: tasksDomain.name,
  domain: tasksDomain,
  sendsNotifications: true,
  destination: {
    label: t('tasks'),
    icon: SquareCheck,
    href: '/tasks',
    hotkey: 't',
    placement: 'more',
    isFullScreen: (pathname) => pathname !== '/tasks',
    Summary: DueCount,
  },
  createActions: [{ label: t('newTask'), icon: SquareCheck, href: '/tasks/new' }],
  slots: { 'item.actions': ItemActions },
  links: [
    defineLink({
      kind: taskKind,
      label: t('tasks'),
      icon: SquareCheck,
      getHref: (task) => `/tasks/${task.id}`,
    }),
  ],
};
