import { mapValues } from 'es-toolkit/object';
import { isEqual, isPlainObject } from 'es-toolkit/predicate';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * Returns `next`, with each part that is unchanged taken from `previous`, so that its component does
 * not render again. TanStack Query's own version treats every `Date` and moved row as changed.
 */
export function reuseEqualParts(previous: unknown, next: unknown): unknown {
  if (previous === next) return previous;
  if (Array.isArray(previous) && Array.isArray(next)) return reuseEqualItems(previous, next);
  if (isPlainObject(previous) && isPlainObject(next)) {
    const fields = mapValues(next, (value, key) => reuseEqualParts(previous[key], value));
    return shallow(previous, fields) ? previous : fields;
  }
  return isEqual(previous, next) ? previous : next;
}

function reuseEqualItems(previous: unknown[], next: unknown[]): unknown[] {
  const previousItemByKey = new Map(previous.map((item, index) => [getItemKey(item, index), item]));
  const items = next.map((item, index) =>
    reuseEqualParts(previousItemByKey.get(getItemKey(item, index)), item),
  );
  return shallow(previous, items) ? previous : items;
}

function getItemKey(item: unknown, index: number): unknown {
  return isPlainObject(item) && 'id' in item ? item.id : index;
}
