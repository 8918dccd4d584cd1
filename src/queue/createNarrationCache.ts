import type { Narration } from '../narration/buildNarration';

/** Calls `build` unless it recently did for equal `inputs`, so an unchanged text keeps its object. */
export type NarrationCache = (inputs: unknown[], build: () => Narration) => Narration;

/** The current item and the next one. */
const CACHE_SIZE = 2;

export function createNarrationCache(): NarrationCache {
  let entries: { key: string; narration: Narration }[] = [];

  return (inputs, build) => {
    const key = JSON.stringify(inputs);
    const entry = entries.find((cached) => cached.key === key) ?? { key, narration: build() };
    entries = [entry, ...entries.filter((cached) => cached !== entry)].slice(0, CACHE_SIZE);
    return entry.narration;
  };
}
