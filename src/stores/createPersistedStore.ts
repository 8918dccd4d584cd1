import type { z } from 'zod/v3';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type SettingsStorage = StateStorage;

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

interface Persistence {
  name: string;
  /** The schema of each field of the state. */
  fields: Record<string, z.ZodType>;
  /** Resolves when the stored state has replaced the defaults. */
  hydrated: Promise<void>;
}

export type PersistedStore<State> = StoreApi<State> & Persistence;

/** A persisted store, for code that knows its state only through `fields`. */
export interface AnyPersistedStore extends Persistence {
  getState(): Record<string, unknown>;
  setState(changes: object): unknown;
}

/**
 * Creates a store that is saved under `name`. Every field of `schema` needs a `catch` value, which
 * is its default and also replaces a stored value that is invalid. `fallbackState` applies until the
 * stored state has been read, and stays if that fails.
 */
export function createPersistedStore<State extends object>(
  storage: SettingsStorage,
  name: string,
  schema: z.ZodType<State, z.ZodTypeDef, unknown> & { shape: Persistence['fields'] },
  fallbackState: Partial<NoInfer<State>> = {},
): PersistedStore<State> {
  let isHydrated = false;
  const guardedStorage: SettingsStorage = {
    getItem: (key) => storage.getItem(key),
    // An earlier write would replace the stored state with `fallbackState`.
    setItem: (key, value) => isHydrated && storage.setItem(key, value),
    removeItem: (key) => storage.removeItem(key),
  };
  const store = createStore<State>()(
    persist(() => schema.parse(fallbackState), {
      name,
      storage: createJSONStorage(() => guardedStorage),
      merge: (storedState) => schema.parse(storedState ?? fallbackState),
      skipHydration: true,
    }),
  );

  async function hydrateStore(): Promise<void> {
    await store.persist.rehydrate();
    isHydrated = true;
  }

  return { ...store, name, fields: schema.shape, hydrated: hydrateStore() };
}
