import type { AxiosInstance } from 'axios';
import { type ApiClient, createApiClient } from '../api/apiClient';
import { checkServerHealth } from '../api/healthApi';
import { createDatabase, type Database } from '../database/createDatabase';
import type { SqlDriver } from '../database/sqlDriver';
import type {
  PersistedStore,
  ReadonlyStore,
  SettingsStorage,
} from '../stores/createPersistedStore';
import { createSettingsStore, type Settings } from '../stores/settingsStore';
import type { Emitter } from '../utils/createEmitter';
import type { FileExchange } from './fileExchange';
import type { FileStore } from './fileStore';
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
  /** The user's preferred language (ISO 639) and country (ISO 3166). */
  locale: { languageCode: string; regionCode: string | null };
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
  apiClient: ApiClient;
  /** Resolves if a working Earshot server is at `serverUrl`, and otherwise throws a `UserError`. */
  checkServer(serverUrl: string): Promise<void>;
  settingsStore: PersistedStore<Settings>;
  notices: Notices;
  /** Resolves when the database is migrated and the settings are hydrated. */
  ready: Promise<unknown>;
}

export function createCoreServices(adapters: CoreAdapters): CoreServices {
  const { database, tableChanges, migrated } = createDatabase(adapters.sqlDriver);
  const settingsStore = createSettingsStore(adapters.settingsStorage);

  function getServerUrl(): string | null {
    return settingsStore.getState().serverUrl ?? adapters.serverUrl;
  }

  return {
    ...adapters,
    database,
    tableChanges,
    apiClient: createApiClient(adapters.serverHttpClient, getServerUrl),
    checkServer: (serverUrl) =>
      checkServerHealth(createApiClient(adapters.serverHttpClient, () => serverUrl)),
    settingsStore,
    notices: createNotices(),
    ready: Promise.all([migrated, settingsStore.hydrated]),
  };
}
