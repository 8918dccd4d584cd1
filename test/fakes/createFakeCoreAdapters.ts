import axios from 'axios';
import { createStore } from 'zustand/vanilla';
import type { CoreAdapters } from '../../src/core/createCoreServices';
import type { FileExchange } from '../../src/core/fileExchange';
import { createNodeSqlDriver } from '../support/createNodeSqlDriver';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeHttpServer } from './createFakeHttpServer';

export const SERVER_URL = 'https://earshot.test';

export function createFakeCoreAdapters() {
  const httpServer = createFakeHttpServer();
  const httpClient = axios.create({ adapter: httpServer.adapter });
  const storedSettings = new Map<string, string>();
  const secrets = new Map<string, string>();
  const fileExchange: FileExchange = { pickFile: async () => null, shareFile: async () => {} };

  const adapters = {
    serverUrl: SERVER_URL,
    locale: { languageCode: 'en', regionCode: 'GB' },
    sqlDriver: createNodeSqlDriver(),
    httpClient,
    settingsStorage: {
      getItem: async (key) => storedSettings.get(key) ?? null,
      setItem: async (key, value) => void storedSettings.set(key, value),
      removeItem: async (key) => void storedSettings.delete(key),
    },
    secretStore: {
      getSecret: async (key) => secrets.get(key) ?? null,
      setSecret: async (key, value) => void secrets.set(key, value),
      deleteSecret: async (key) => void secrets.delete(key),
    },
    fileStore: createFakeFileStore(httpClient),
    fileExchange,
    networkMonitor: createStore(() => ({ isOnline: true, isWifi: true })),
    appLifecycle: createStore(() => ({ isForeground: true })),
    yieldToEventLoop: async () => {},
  } satisfies CoreAdapters;

  return { ...adapters, httpServer, secrets };
}
