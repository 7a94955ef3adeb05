import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

type PropsOf<TComponent> = TComponent extends (props: infer TProps) => ReactNode ? TProps & object : never;

type ComponentGetter<TModule> = <TName extends keyof TModule>(
  name: TName,
) => ComponentType<PropsOf<TModule[TName]>>;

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

        loadModule().then(
          (module) => {
            loadedModule = module;
            setState({ module });
          },
          (error: Error) => setState({ error }),
        );
      }, [state.module]);

      if (state.error) throw state.error;
      const Component = state.module?.[name] as ComponentType<object> | undefined;
      return Component && <Component {...props} />;
    };
}
