import type { StateChange } from '../syncClient';

/** Whether `change` adds its items to the unread or saved id set, rather than removing them. */
export function addsToIdSet({ field, value }: StateChange): boolean {
  return field === 'read' ? !value : value;
}

/** Returns the ids that `change` would alter, given the current unread or saved `idSet`. */
export function selectDifferingIds(change: StateChange, idSet: string[]): string[] {
  const currentIds = new Set(idSet);
  return change.remoteIds.filter((remoteId) => currentIds.has(remoteId) !== addsToIdSet(change));
}

/** Returns the highest of `cursor` and the numeric `remoteIds`, which may be too many to spread. */
export function getHighestId(remoteIds: string[], cursor = 0): number {
  return remoteIds.reduce((highestId, id) => Math.max(highestId, Number(id)), cursor);
}
