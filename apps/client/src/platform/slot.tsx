import { type ComponentType, type ReactNode } from 'react';

import { useAppServices } from './app.ts';
import { useVisibleFeatures } from './data/viewer.ts';
import type { SlotName, SlotProps } from './slot-props.ts';

/** Renders what the enabled features put in the slot, in navigation order. */
export function Slot<TName extends SlotName>({
  name,
  ...props
}: { name: TName } & SlotProps[TName]): ReactNode {
  const { features } = useAppServices();
  const visibleFeatures = useVisibleFeatures();

  return visibleFeatures.map((feature) => {
    const Fill = feature.slots?.[name] as ComponentType<object> | undefined;

    return Fill && <Fill key={features.indexOf(feature)} {...props} />;
  });
}
