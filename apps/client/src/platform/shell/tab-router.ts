import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps } from 'react';

/** The library's REPLACE leaves the replaced tab in the history, so going back would run its redirect again. */
export const overrideTabRouter: ComponentProps<typeof Tabs>['UNSTABLE_router'] = (tabRouter) => ({
  getStateForAction(state, action, options) {
    if ((action.type as string) !== 'REPLACE') return tabRouter.getStateForAction(state, action, options);

    const jumpAction = { ...action, type: 'JUMP_TO' } as typeof action;
    return tabRouter.getStateForAction(
      { ...state, history: state.history.slice(0, -1) },
      jumpAction,
      options,
    );
  },
});
