import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';
import axios from 'axios';
import { createStore } from 'zustand/vanilla';
import { createFakeBilling } from '../../dev/billing/createFakeBilling';
import type { FileExchange } from '../../src/core/fileExchange';
import type { Adapters } from '../../src/createServices';
import type { SqlDriver } from '../../src/database/sqlDriver';
import { createClipVoice } from '../../src/speech/createClipVoice';
import { createNodeDatabaseFileStore } from '../support/createNodeDatabaseFileStore';
import { createNodeSqlDriver } from '../support/createNodeSqlDriver';
import { createFakeAudioPlayer } from './createFakeAudioPlayer';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeHttpServer } from './createFakeHttpServer';
import { createFakeMediaSession } from './createFakeMediaSession';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakeSharing } from './createFakeSharing';
import { createFakeSynthesizer } from './createFakeSynthesizer';
import { createFakeTranslator } from './createFakeTranslator';

export const SERVER_URL = 'https://earshot.test';

export function createFakeAdapters() {
  const httpServer = createFakeHttpServer();
  const httpClient = axios.create({ adapter: httpServer.adapter });
  const storedSettings = new Map<string, string>();
  const secrets = new Map<string, string>();
  const fileExchange: FileExchange = { pickFile: async () => null, shareFile: async () => {} };

  const sqlDriver: SqlDriver = createNodeSqlDriver();
  const synthesizer = createFakeSynthesizer();

  const adapters = {
    serverUrl: SERVER_URL,
    locale: { languageCode: 'en', regionCode: 'GB', uses24HourClock: true },
    sqlDriver,
    quarantineDatabase: async (): Promise<SqlDriver> => createNodeSqlDriver(),
    restartApp: async () => {},
    httpClient,
    serverHttpClient: httpClient,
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
    networkMonitor: createStore<Record<'isOnline' | 'isWifi', boolean>>(() => ({
      isOnline: true,
      isWifi: true,
    })),
    appLifecycle: createStore<{ isForeground: boolean }>(() => ({ isForeground: true })),
    yieldToEventLoop: async () => {},
    databaseFileStore: createNodeDatabaseFileStore(path.join(tmpdir(), `earshot-${randomUUID()}`)),
    audioPlayer: createFakeAudioPlayer(),
    createDeviceVoice: (output) => createClipVoice(synthesizer, output),
    mediaSession: createFakeMediaSession(),
    billing: createFakeBilling(),
    deviceTranslator: createFakeTranslator(),
    notifier: createFakeNotifier(),
    readAverageColor: async () => '#4a3a66',
    ...createFakeSharing(),
  } satisfies Adapters;

  return { ...adapters, httpServer, secrets, synthesizer };
}
