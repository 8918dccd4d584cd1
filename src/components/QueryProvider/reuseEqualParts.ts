import { mapValues } from 'es-toolkit/object';
import { isEqual, isPlainObject } from 'es-toolkit/predicate';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * Returns `next`, with each part that is unchanged taken from `previous`, so that its component does
 * not render again. TanStack Query's own version treats every `Date` as changed.
 */
export function reuseEqualParts(previous: unknown, next: unknown): unknown {
  if (previous === next) return previous;
  if (Array.isArray(previous) && Array.isArray(next)) {
    return reuseIfShallowEqual(
      previous,
      next.map((item, index) => reuseEqualParts(previous[index], item)),
    );
  }
  if (isPlainObject(previous) && isPlainObject(next)) {
    return reuseIfShallowEqual(
      previous,
      mapValues(next, (value, key) => reuseEqualParts(previous[key], value)),
    );
  }
  return isEqual(previous, next) ? previous : next;
}

function reuseIfShallowEqual(previous: object, next: object): object {
  return shallow(previous, next) ? previous : next;
}
