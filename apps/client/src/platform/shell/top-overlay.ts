import { useEffect } from 'react';
import { create } from 'zustand';

/** Two modal siblings would hide each other from screen readers, so the lower overlay reads this flag. */
export const useHasTopOverlay = create(() => false);

/** For an overlay that covers those of other features. */
export function useTopOverlay(): void {
  useEffect(() => {
    useHasTopOverlay.setState(true);
    return () => useHasTopOverlay.setState(false);
  }, []);
}
