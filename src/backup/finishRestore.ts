import type { CoreServices } from '../core/createCoreServices';
import { pendingRestores } from '../database/schema';
import type { AnyPersistedStore } from '../stores/createPersistedStore';
import { applyPreferenceChanges } from './preferences';

export interface RestoreTargets extends Pick<CoreServices, 'database' | 'secretStore'> {
  /** The stores whose state a backup includes. */
  preferenceStores: AnyPersistedStore[];
}

/** Applies a committed restore's settings and deletes the replaced passwords. It is idempotent. */
export async function finishRestore(targets: RestoreTargets): Promise<void> {
  const { database, secretStore, preferenceStores } = targets;
  const restores = await database.select().from(pendingRestores);
  if (restores.length === 0) return;

  for (const { preferenceChanges, secretRefs } of restores) {
    await applyPreferenceChanges(preferenceStores, preferenceChanges);
    await Promise.all(secretRefs.map((secretRef) => secretStore.deleteSecret(secretRef)));
  }
  await database.delete(pendingRestores);
}
