import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { LoadingState } from '#ui/empty-state.tsx';

/** A component with such a name fills a pane, and shows a spinner there while it loads. */
const PANE_NAME = /(Screen|Layout)$/;
const SPINNER_DELAY_MS = 300;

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

/** On a first visit, the network can drop before the service worker has cached the chunk. */
async function loadWhenOnline<TModule>(loadModule: () => Promise<TModule>): Promise<TModule> {
  try {
    return await loadModule();
  } catch (error) {
    if (Platform.OS !== 'web' || navigator.onLine) throw error;

    // oxlint-disable-next-line no-restricted-globals -- Only a browser gets here.
    await new Promise((resolve) => addEventListener('online', resolve, { once: true }));
    return loadWhenOnline(loadModule);
  }
}

/**
 * Keeps a feature's components out of the web app's first download. Each feature has one such loader, because
 * code that two chunks share moves into the first download. `React.lazy` would delay each reveal by up to 300 ms.
 */
export function createLazyComponents<TModule extends object>(
  loadModule: () => Promise<TModule>,
): ComponentGetter<TModule> {
  let loadedModule: TModule | undefined;

  return (name) =>
    function LazyComponent(props): ReactNode {
      const [state, setState] = useState<{ module?: TModule; error?: Error }>({ module: loadedModule });

      useEffect(() => {
        if (state.module) return;

        loadWhenOnline(loadModule).then(
          (module) => {
            loadedModule = module;
            setState({ module });
          },
          (error: Error) => setState({ error }),
        );
      }, [state.module]);

      if (state.error) throw state.error;
      const Component = state.module?.[name] as ComponentType<object> | undefined;
      if (Component) return <Component {...props} />;
      return PANE_NAME.test(String(name)) && <DelayedLoadingState />;
    };
}
