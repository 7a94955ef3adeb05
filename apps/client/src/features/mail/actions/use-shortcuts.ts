import { useEffect, useEffectEvent } from 'react';

import { useIsOnScreen } from '#platform/shell/use-is-on-screen.ts';

import { subscribeToKeys } from './keys/subscribe';

/** Single-key shortcuts by `KeyboardEvent.key`, while the screen is visible. */
export function useShortcuts(actionsByKey: Record<string, () => void>): void {
  const isOnScreen = useIsOnScreen();
  const runAction = useEffectEvent((key: string) => {
    actionsByKey[key]?.();
    return key in actionsByKey;
  });

  useEffect(() => (isOnScreen ? subscribeToKeys((key) => runAction(key)) : undefined), [isOnScreen]);
}
