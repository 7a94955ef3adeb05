import { useCallback, useLayoutEffect, useRef } from 'react';

/** Calls the latest `handler` but keeps its identity, so that a memoised child does not render for a new closure. */
export function useStableHandler<TEvent>(
  handler: ((event: TEvent) => void) | null | undefined,
): (event: TEvent) => void {
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });

  return useCallback((event) => handlerRef.current?.(event), []);
}
