import { pickBy } from 'es-toolkit/object';
import type { AnyPersistedStore } from '../stores/createPersistedStore';
import { getFieldRole } from '../stores/fieldRoles';

type StoreState = Record<string, unknown>;

/** The state of each store, by the store's name. */
export type Preferences = Record<string, StoreState>;

export async function exportPreferences(stores: AnyPersistedStore[]): Promise<Preferences> {
  const preferences: Preferences = {};
  for (const { name, fields, hydrated, getState } of stores) {
    await hydrated;
    preferences[name] = pickBy(getState(), (_value, key) => {
      const field = fields[key];
      return field !== undefined && getFieldRole(field) !== 'deviceOnly';
    });
  }
  return preferences;
}

/**
 * Returns the changes that restore `preferences` beside rows whose ids were increased by
 * `idOffset`. A field that the backup lacks keeps its value, unless it holds ids of replaced rows.
 */
export function buildPreferenceChanges(
  stores: AnyPersistedStore[],
  preferences: Preferences,
  idOffset: number,
): Preferences {
  const changes: Preferences = {};
  for (const { name, fields } of stores) {
    const state: StoreState = {};
    for (const [key, field] of Object.entries(fields)) {
      const value = preferences[name]?.[key];
      const role = getFieldRole(field);
      if (role === 'rowIds') state[key] = offsetIds(field.parse(value), idOffset);
      else if (role !== 'deviceOnly' && value !== undefined) state[key] = field.parse(value);
    }
    changes[name] = state;
  }
  return changes;
}

export async function applyPreferenceChanges(
  stores: AnyPersistedStore[],
  changes: Preferences,
): Promise<void> {
  for (const store of stores) {
    await store.hydrated;
    // A persisted store's `setState` returns the promise of its write.
    await store.setState(changes[store.name] ?? {});
  }
}

function offsetIds(value: unknown, idOffset: number): unknown {
  if (Array.isArray(value)) return value.map((id) => offsetIds(id, idOffset));
  return typeof value === 'number' ? value + idOffset : value;
}
