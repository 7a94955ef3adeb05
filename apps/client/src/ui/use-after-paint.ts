import { useEffect, useState } from 'react';

/** Follows `value` one frame later. `useDeferredValue` can start a long computation before that frame is painted. */
export function useAfterPaint<TValue>(value: TValue): TValue {
  const [paintedValue, setPaintedValue] = useState(value);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setTimeout(() => setPaintedValue(value)));
    return () => cancelAnimationFrame(frameId);
  }, [value]);

  return paintedValue;
}
