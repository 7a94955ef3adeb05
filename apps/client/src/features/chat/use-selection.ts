import { useReducer } from 'react';

function toggleId(ids: string[], toggledId: string): string[] {
  return ids.includes(toggledId) ? ids.filter((id) => id !== toggledId) : [...ids, toggledId];
}

export function useSelection(): [selectedIds: string[], toggleId: (id: string) => void] {
  return useReducer(toggleId, []);
}
