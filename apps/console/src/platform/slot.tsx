import { type ComponentType, type ReactNode, Suspense, use } from 'react';

import { ModulesContext, type SlotProps } from './module.ts';

/** Renders what the modules' manifests list for `name`, in the order of the modules. */
export function Slot<TName extends keyof SlotProps>({
  name,
  props,
}: {
  name: TName;
  props: SlotProps[TName];
}): ReactNode {
  return use(ModulesContext).map(({ slots }, index) => {
    const Component = slots?.[name] as ComponentType<object> | undefined;
    return (
      Component && (
        <Suspense key={index}>
          <Component {...props} />
        </Suspense>
      )
    );
  });
}
