import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SqlDriver } from '../database/sqlDriver';
import { isCorruptionError } from '../utils/storageErrors';

export interface LibraryHealth {
  /**
   * `dismissed` is a corrupt database that the user continues to use. A `quarantined` one has been
   * moved away, and the services have no database until the app restarts.
   */
  status: 'healthy' | 'corrupt' | 'dismissed' | 'quarantined';
}

export function createLibraryHealthStore(): StoreApi<LibraryHealth> {
  return createStore<LibraryHealth>(() => ({ status: 'healthy' }));
}

export function selectNeedsRecovery({ status }: LibraryHealth): boolean {
  return status === 'corrupt' || status === 'quarantined';
}

/** Records corruption in `healthStore`, whichever statement meets it and whoever catches its error. */
export function monitorCorruption(
  driver: SqlDriver,
  healthStore: StoreApi<LibraryHealth>,
): SqlDriver {
  return {
    async executeStatement(sql, parameters) {
      try {
        return await driver.executeStatement(sql, parameters);
      } catch (error) {
        if (isCorruptionError(error) && healthStore.getState().status === 'healthy') {
          healthStore.setState({ status: 'corrupt' });
        }
        throw error;
      }
    },
  };
}
