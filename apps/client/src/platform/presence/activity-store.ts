import type { Presence } from '@atrium/domain/presence/rows';
import { create } from 'zustand';

/** What this tab shows. A value appears once for each component that shows it. */
interface ShownItems {
  readonly topics: readonly string[];
  readonly userIds: readonly string[];
}

export const useShownItems = create<ShownItems>(() => ({ topics: [], userIds: [] }));

/** The last presence that the server sent, by user id. */
export const useColleaguePresence = create<Partial<Record<string, Presence>>>(() => ({}));

/** Returns the function that removes the item again. */
export function addShownItem(list: keyof ShownItems, item: string): () => void {
  useShownItems.setState((state) => ({ [list]: [...state[list], item] }));

  return () =>
    useShownItems.setState((state) => {
      const removedIndex = state[list].indexOf(item);
      return { [list]: state[list].filter((_item, index) => index !== removedIndex) };
    });
}
