import { toggleValue } from '@atrium/domain/engine/collections';
import { useReducer } from 'react';

export function useSelection(): [selectedIds: string[], toggleId: (id: string) => void] {
  return useReducer(toggleValue<string>, []);
}
