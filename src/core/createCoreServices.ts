import type { AxiosInstance } from 'axios';
import type { StoreApi } from 'zustand/vanilla';
import { type ApiClient, createApiClient } from '../api/apiClient';
import { checkServerHealth } from '../api/healthApi';
import { createDatabase, type Database, type DatabaseConnection } from '../database/createDatabase';
import { feeds } from '../database/schema';
import type { SqlDriver } from '../database/sqlDriver';
import type {
  PersistedStore,
  ReadonlyStore,
  SettingsStorage,
} from '../stores/createPersistedStore';
import { createSettingsStore, type Settings, UNKNOWN_SERVER_URL } from '../stores/settingsStore';
import type { Emitter } from '../utils/createEmitter';
import { setClockFormat } from '../utils/formatting';
import { createClockCheck } from './createClockCheck';
import type { FileExchange } from './fileExchange';
import type { FileStore } from './fileStore';
import {
  createLibraryHealthStore,
  type LibraryHealth,
  monitorCorruption,
  selectNeedsRecovery,
} from './libraryHealth';
import { createNotices, type Notices } from './notices';

export type NetworkMonitor = ReadonlyStore<{ isOnline: boolean; isWifi: boolean }>;

export type AppLifecycle = ReadonlyStore<{ isForeground: boolean }>;

/** The device keystore. A key may contain letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

/** The platform facilities that several features use. */
export interface CoreAdapters {
  /** The address of Earshot's server, unless the settings override it. */
  serverUrl: string | null;
  /** The user's preferred language (ISO 639), country (ISO 3166) and clock format. */
  locale: { languageCode: string; regionCode: string | null; uses24HourClock: boolean };
  sqlDriver: SqlDriver;
  /** Reaches publishers and sync services. */
  httpClient: AxiosInstance;
  /** Reaches Earshot's server. */
  serverHttpClient: AxiosInstance;
  settingsStorage: SettingsStorage;
  secretStore: SecretStore;
  fileStore: FileStore;
  fileExchange: FileExchange;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  /** Resolves after pending input and rendering have run, also on a locked screen. */
  yieldToEventLoop(): Promise<void>;
}

export interface CoreServices extends CoreAdapters {
  database: Database;
  tableChanges: Emitter<string[]>;
  suspendDatabase: DatabaseConnection['suspendDatabase'];
  libraryHealthStore: StoreApi<LibraryHealth>;
  apiClient: ApiClient;
  /** Resolves if a working Earshot server is at `serverUrl`, and otherwise throws a `UserError`. */
  checkServer(serverUrl: string): Promise<void>;
  /** Whether a publisher or a sync service has just agreed with the device's clock. */
  isClockConfirmed(): boolean;
  settingsStore: PersistedStore<Settings>;
  notices: Notices;
  /** Resolves when the database is migrated and the settings are hydrated. */
  ready: Promise<unknown>;
}

export function createCoreServices(adapters: CoreAdapters): CoreServices {
  setClockFormat(adapters.locale);
  const libraryHealthStore = createLibraryHealthStore();
  const { database, tableChanges, migrated, suspendDatabase } = createDatabase(
    monitorCorruption(adapters.sqlDriver, libraryHealthStore),
  );
  const isLibraryEmpty = async (): Promise<boolean> => (await database.$count(feeds)) === 0;
  const settingsStore = createSettingsStore(adapters.settingsStorage, isLibraryEmpty);

  let hasMigrationFailed = false;
  migrated.catch(() => (hasMigrationFailed = true));

  function getServerUrl(): string | null {
    const { serverUrl } = settingsStore.getState();
    return serverUrl === UNKNOWN_SERVER_URL ? null : (serverUrl ?? adapters.serverUrl);
  }

  return {
    ...adapters,
    database,
    tableChanges,
    suspendDatabase,
    libraryHealthStore,
    apiClient: createApiClient(adapters.serverHttpClient, getServerUrl),
    checkServer: (serverUrl) =>
      checkServerHealth(createApiClient(adapters.serverHttpClient, () => serverUrl)),
    isClockConfirmed: createClockCheck(adapters.httpClient),
    settingsStore,
    // The recovery screen explains the failures that would otherwise cover it with toasts.
    notices: createNotices(
      () => hasMigrationFailed || selectNeedsRecovery(libraryHealthStore.getState()),
    ),
    ready: Promise.all([migrated, settingsStore.hydrated]),
  };
}
