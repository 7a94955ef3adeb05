import { getActiveCallSession } from 'expo-callkit-telecom';
import { AppRegistry, Platform } from 'react-native';

import { callSupport } from '../call-support.ts';

/** The task outlasts its call by at least this time, in which a declined call is reported to the PBX. */
const CHECK_INTERVAL_MS = 5000;

async function waitForCallEnd(): Promise<void> {
  let hasCall = true;
  while (hasCall) {
    hasCall = (await getActiveCallSession()) !== null;
    await new Promise((resolve) => setTimeout(resolve, CHECK_INTERVAL_MS));
  }
}

// At module scope, because a push starts the task without rendering the app.
if (Platform.OS === 'android') AppRegistry.registerHeadlessTask('CallTask', () => waitForCallEnd);

/** In the background, Android runs JavaScript timers only during a headless task. SIP and meetings need them. */
export function keepTimersRunning(): void {
  if (Platform.OS === 'android') callSupport.startCallTask();
}
