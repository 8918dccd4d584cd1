import { without } from 'es-toolkit/array';
import type { Narration } from '../narration/buildNarration';

/** Calls `build` unless it recently did for equal `inputs`, so an unchanged text keeps its object. */
export type NarrationCache = (
  inputs: unknown[],
  build: () => Narration | Promise<Narration>,
) => Promise<Narration>;

/** How many items after the current one are kept loaded. */
export const PRELOADED_ITEM_COUNT = 3;

/** Has room for an item that is put first. Otherwise each item after it would evict the next. */
const CACHE_SIZE = 2 + PRELOADED_ITEM_COUNT;

export function createNarrationCache(): NarrationCache {
  let entries: { key: string; narration: Promise<Narration> }[] = [];

  return async (inputs, build) => {
    const key = JSON.stringify(inputs);
    // The promise is stored, so that concurrent calls share one build.
    const entry = entries.find((cached) => cached.key === key) ?? {
      key,
      narration: Promise.resolve(build()),
    };
    entries = [entry, ...without(entries, entry)].slice(0, CACHE_SIZE);
    try {
      return await entry.narration;
    } catch (error) {
      entries = without(entries, entry);
      throw error;
    }
  };
}
