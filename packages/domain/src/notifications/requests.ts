import { z } from 'zod';

import { defineRequest } from '../engine/request.ts';
import { pushConfigurationSchema, pushTokenSchema } from './push.ts';
import { NOTIFICATIONS } from './rows.ts';

export const getPushConfiguration = defineRequest({
  name: 'pushToken.getConfiguration',
  summary: 'Tells a device which push services it can register with.',
  module: NOTIFICATIONS,
  input: z.strictObject({}),
  output: pushConfigurationSchema,
});

export const registerPushToken = defineRequest({
  name: 'pushToken.register',
  summary: "Sets the push token of the caller's session. It stops working when the session ends.",
  module: NOTIFICATIONS,
  input: z.strictObject({ token: pushTokenSchema }),
  output: z.object({}),
});

export const listUnreadTopics = defineRequest({
  name: 'notification.listUnreadTopics',
  summary: "Lists the topics that the caller's app icon counts.",
  module: NOTIFICATIONS,
  input: z.strictObject({}),
  output: z.object({ topics: z.array(z.string()) }),
});

export const dismissTopic = defineRequest({
  name: 'notification.dismissTopic',
  summary: "Removes a topic's notifications from all the caller's devices.",
  module: NOTIFICATIONS,
  input: z.strictObject({ topic: z.string().max(200) }),
  output: z.object({}),
});
