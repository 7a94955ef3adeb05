import { createId } from '@atrium/domain/engine/ids';
import { ACTIVITY_REPORT_INTERVAL_SECONDS } from '@atrium/domain/presence/signals';
import { verifyAccessToken } from '@atrium/server/platform/auth/tokens';
import { noop } from 'es-toolkit';

import type { DemoContext } from './context.ts';
import type { PersonKey } from './people.ts';

const ACTIVE_PEOPLE: PersonKey[] = ['priya', 'jonas', 'elena', 'yuki'];

/** Reports an open app for some colleagues until the process ends. Otherwise everyone would show as away. */
export async function simulateActivity({ platform, users }: DemoContext): Promise<void> {
  for (const person of ACTIVE_PEOPLE) {
    const identity = await verifyAccessToken(platform.tokens, await users[person].api.getAccessToken());
    const socket = { identity, transport: { sendText: noop } };
    const activity = { tabId: createId(), isForeground: true, shownTopics: [], shownUserIds: [] };
    const reportActivity = (): void => platform.activity.reportActivity(socket, activity);

    reportActivity();
    setInterval(reportActivity, ACTIVITY_REPORT_INTERVAL_SECONDS * 1000).unref();
  }
}
