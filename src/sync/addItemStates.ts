import { union } from 'es-toolkit/array';
import type { RemoteState } from '../database/schema';
import type { ItemState } from './syncClient';

/** Adds the unread and the saved items of `statesById` to the id sets of `state`. */
export function addItemStates(state: RemoteState, statesById: Map<string, ItemState>): RemoteState {
  if (statesById.size === 0) return state;
  const selectIds = (field: keyof ItemState, value: boolean): string[] =>
    [...statesById].flatMap(([id, itemState]) => (itemState[field] === value ? id : []));
  return {
    ...state,
    unreadIds: union(state.unreadIds, selectIds('read', false)),
    savedIds: union(state.savedIds, selectIds('saved', true)),
  };
}
