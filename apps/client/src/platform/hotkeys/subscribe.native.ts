import type { KeySubscriber } from './types.ts';

/** React Native reports keys only inside text inputs. */
export const subscribeToKeys: KeySubscriber = () => undefined;
