import type { z } from 'zod';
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
 * is its default and also replaces a stored value that is invalid.
 */
export function createPersistedStore<State extends object>(
  storage: SettingsStorage,
  name: string,
  schema: z.ZodType<State> & { shape: Persistence['fields'] },
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(() => schema.parse({}), {
      name,
      storage: createJSONStorage(() => storage),
      merge: (storedState) => schema.parse(storedState ?? {}),
      skipHydration: true,
    }),
  );
  return {
    ...store,
    name,
    fields: schema.shape,
    hydrated: Promise.resolve(store.persist.rehydrate()),
  };
}
