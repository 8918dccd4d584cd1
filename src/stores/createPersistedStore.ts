import type { z } from 'zod';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type SettingsStorage = StateStorage;

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export type PersistedStore<State> = StoreApi<State> & {
  /** Resolves when the stored state has replaced the defaults. */
  hydrated: Promise<void>;
};

/**
 * Creates a store that is saved under `name`. Every field of `schema` needs a `catch` value, which
 * is its default and also replaces a stored value that is invalid.
 */
export function createPersistedStore<State extends object>(
  storage: SettingsStorage,
  name: string,
  schema: z.ZodType<State>,
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(() => schema.parse({}), {
      name,
      storage: createJSONStorage(() => storage),
      merge: (storedState) => schema.parse(storedState ?? {}),
      skipHydration: true,
    }),
  );
  return { ...store, hydrated: Promise.resolve(store.persist.rehydrate()) };
}
