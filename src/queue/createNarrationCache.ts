import type { Narration } from '../narration/buildNarration';

/** Calls `build` unless it recently did for equal `inputs`, so an unchanged text keeps its object. */
export type NarrationCache = (
  inputs: unknown[],
  build: () => Narration | Promise<Narration>,
) => Promise<Narration>;

/** The current item and the next one. */
const CACHE_SIZE = 2;

export function createNarrationCache(): NarrationCache {
  let entries: { key: string; narration: Narration }[] = [];

  return async (inputs, build) => {
    const key = JSON.stringify(inputs);
    const findNarration = (): Narration | undefined =>
      entries.find((entry) => entry.key === key)?.narration;
    const builtNarration = findNarration() ?? (await build());
    // A concurrent call may have stored its result during `build`.
    const narration = findNarration() ?? builtNarration;
    entries = [{ key, narration }, ...entries.filter((entry) => entry.key !== key)].slice(
      0,
      CACHE_SIZE,
    );
    return narration;
  };
}
