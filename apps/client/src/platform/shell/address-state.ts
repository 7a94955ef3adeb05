import { router, useNavigation, useNavigationContainerRef } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAfterPaint } from '#ui/use-after-paint.ts';

interface NavigationState {
  readonly index?: number;
  readonly routes: readonly { readonly params?: object; readonly state?: NavigationState }[];
}

/** Reads from the state, since `useGlobalSearchParams` would render the caller on every navigation. */
function getParameter(state: NavigationState | undefined, name: string): string | undefined {
  const route = state?.routes.at(state.index ?? -1);
  if (route?.state) return getParameter(route.state, name);

  const parameters: Record<string, unknown> = { ...route?.params };
  const value = parameters[name];
  return typeof value === 'string' ? value : undefined;
}

/** The value that the query parameter `name` had when the component was mounted. */
export function useInitialParameter(name: string): string | undefined {
  const navigation = useNavigation();
  const [value] = useState(() => getParameter(navigation.getState(), name));
  return value;
}

/** Keeps the query parameter `name` at `value` on each route that shows the component. */
export function useMirroredParameter(name: string, latestValue: string | undefined): void {
  // A change of the address renders every navigator, which would delay the paint.
  const value = useAfterPaint(latestValue);
  const container = useNavigationContainerRef();
  const navigation = useNavigation();

  useEffect(() => {
    function writeParameter(): void {
      if (navigation.isFocused() && getParameter(navigation.getState(), name) !== value) {
        router.setParams({ [name]: value });
      }
    }

    writeParameter();
    return container.addListener('state', writeParameter);
  }, [container, navigation, name, value]);
}

/** State that a reload and a copied address keep, as the query parameter `name`. */
export function useAddressState(name: string): [string | undefined, (value: string | undefined) => void] {
  const [value, setValue] = useState(useInitialParameter(name));

  useMirroredParameter(name, value);
  return [value, setValue];
}
