import { router, useNavigation, useNavigationContainerRef } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAfterPaint } from '#ui/use-after-paint.ts';

import { useLocalValue } from '../data/client.ts';

const TYPING_PAUSE_MS = 500;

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

/** `useAddressState` for one of `choices`. The first is the default, which the address leaves out. */
export function useAddressChoice<TChoice extends string>(
  name: string,
  choices: readonly [TChoice, ...TChoice[]],
): [TChoice, (choice: TChoice) => void] {
  const [value, setValue] = useAddressState(name);

  return [
    choices.find((choice) => choice === value) ?? choices[0],
    (choice) => setValue(choice === choices[0] ? undefined : choice),
  ];
}

/** A module's view, which the device remembers. The query parameter `view` of a pasted address overrides it. */
export function useRememberedView<TView extends string>(
  module: string,
  views: readonly TView[],
  defaultView: TView,
): [TView, (view: TView) => void] {
  const [linkedView, setLinkedView] = useState(useInitialParameter('view'));
  const [storedView = defaultView, setStoredView] = useLocalValue<TView>(`${module}/view`);
  const view = views.find((candidate) => candidate === linkedView) ?? storedView;
  useMirroredParameter('view', view === defaultView && view === storedView ? undefined : view);

  function setView(newView: TView): void {
    setLinkedView(undefined);
    setStoredView(newView);
  }

  return [view, setView];
}

/** `useMirroredParameter` for typed text. It waits for a pause, since each change renders the navigators. */
export function useMirroredText(name: string, text: string): void {
  const [settledText, setSettledText] = useState(text);

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useMirroredParameter(name, settledText || undefined);
}
