import { isEqual, isPlainObject } from 'es-toolkit/predicate';

type Fields = Record<string, unknown>;

/**
 * Returns `next`, with each part that is unchanged taken from `previous`, so that its component does
 * not render again. TanStack Query's own version treats every `Date` and moved row as changed.
 */
export function reuseEqualParts(previous: unknown, next: unknown): unknown {
  if (previous === next) return previous;
  if (Array.isArray(previous) && Array.isArray(next)) return reuseEqualItems(previous, next);
  if (isPlainObject(previous) && isPlainObject(next)) return reuseEqualFields(previous, next);
  return isEqual(previous, next) ? previous : next;
}

/** Runs on every field of every reloaded row, so it makes no call for an identical value. */
function reuseEqualFields(previous: Fields, next: Fields): Fields {
  const keys = Object.keys(next);
  const fields = { ...next };
  let isUnchanged = keys.length === Object.keys(previous).length;
  for (const key of keys) {
    if (previous[key] !== next[key]) fields[key] = reuseEqualParts(previous[key], next[key]);
    isUnchanged &&= key in previous && previous[key] === fields[key];
  }
  return isUnchanged ? previous : fields;
}

function reuseEqualItems(previous: unknown[], next: unknown[]): unknown[] {
  if (hasSameItems(previous, next)) return previous;
  const previousItemByKey = new Map(previous.map((item, index) => [getItemKey(item, index), item]));
  const items = next.map((item, index) =>
    reuseEqualParts(previousItemByKey.get(getItemKey(item, index)), item),
  );
  return hasSameItems(previous, items) ? previous : items;
}

function hasSameItems(first: unknown[], second: unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

function getItemKey(item: unknown, index: number): unknown {
  return isPlainObject(item) && 'id' in item ? item.id : index;
}
