import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { LoadingState } from '#ui/empty-state.tsx';

/** A component with such a name fills a pane, and shows a spinner there while it loads. */
const PANE_NAME = /(Screen|Layout)$/;
const SPINNER_DELAY_MS = 300;
const PRELOAD_INTERVAL_MS = 30;
const RETRY_DELAY_MS = 1500;
const MAX_RETRY_COUNT = 2;

const loaders: (() => Promise<unknown>)[] = [];

type PropsOf<TComponent> = TComponent extends (props: infer TProps) => ReactNode ? TProps & object : never;

type ComponentGetter<TModule> = <TName extends keyof TModule>(
  name: TName,
) => ComponentType<PropsOf<TModule[TName]>>;

function DelayedLoadingState(): ReactNode {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isVisible && <LoadingState />;
}

function waitUntilOnline(): Promise<unknown> {
  // oxlint-disable-next-line no-restricted-globals -- Only a browser gets here.
  return new Promise((resolve) => addEventListener('online', resolve, { once: true }));
}

/** On a first visit, the network can drop before the service worker has cached the chunk. */
async function loadWhenOnline<TModule>(loadModule: () => Promise<TModule>, retryCount = 0): Promise<TModule> {
  try {
    return await loadModule();
  } catch (error) {
    if (Platform.OS !== 'web' || (navigator.onLine && retryCount >= MAX_RETRY_COUNT)) throw error;

    // A weak connection loses requests while the browser still reports that it is online.
    if (navigator.onLine) await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    else await waitUntilOnline();
    return loadWhenOnline(loadModule, retryCount + 1);
  }
}

/** Loads every module in turn, with pauses for input, so that a screen's first opening waits for no code. */
export async function preloadComponents(): Promise<void> {
  for (const loadModule of loaders) {
    await new Promise((resolve) => setTimeout(resolve, PRELOAD_INTERVAL_MS));
    // The screen that needs the module loads it again, and shows the error.
    await loadModule().catch(() => undefined);
  }
}

/**
 * Keeps a feature's components out of the web app's first download. Each feature has one such loader, because
 * code that two chunks share moves into the first download. `React.lazy` would delay each reveal by up to 300 ms.
 */
export function createLazyComponents<TModule extends object>(
  importModule: () => Promise<TModule>,
): ComponentGetter<TModule> {
  let loadedModule: TModule | undefined;

  async function loadModule(): Promise<TModule> {
    loadedModule = await importModule();
    return loadedModule;
  }
  loaders.push(loadModule);

  return (name) =>
    function LazyComponent(props): ReactNode {
      const [state, setState] = useState<{ module?: TModule; error?: Error }>({ module: loadedModule });

      useEffect(() => {
        if (state.module) return;

        loadWhenOnline(loadModule).then(
          (module) => setState({ module }),
          (error: Error) => setState({ error }),
        );
      }, [state.module]);

      if (state.error) throw state.error;
      const Component = state.module?.[name] as ComponentType<object> | undefined;
      if (Component) return <Component {...props} />;
      return PANE_NAME.test(String(name)) && <DelayedLoadingState />;
    };
}
