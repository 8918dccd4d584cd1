import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { createAppLifecycle } from '../../src/adapters/createAppLifecycle';
import { getDeviceLocale } from '../../src/adapters/getDeviceLocale';
import type { Adapters } from '../../src/createServices';
import type { DevelopmentAddresses } from '../addresses';
import { createBrowserBilling } from '../billing/createBrowserBilling';
import { simulatedCar } from '../car/simulatedCar';
import { browserFileExchange } from './browserFileExchange';
import { browserFileStore } from './browserFileStore';
import { browserNotifier } from './browserNotifier';
import { browserSecretStore } from './browserSecretStore';
import { browserSharing } from './browserSharing';
import { createBrowserAudioPlayer } from './createBrowserAudioPlayer';
import { createBrowserVoice } from './createBrowserVoice';
import { createProxyHttpClient } from './createProxyHttpClient';
import { createStandInNetworkMonitor } from './createStandInNetworkMonitor';
import { createStandInTranslator } from './createStandInTranslator';
import { readAverageColor } from './readAverageColor';
import {
  quarantineWasmDatabase,
  wasmDatabaseFileStore,
  wasmSqlDriver,
} from './sqliteWorkerAdapters';
import { yieldToBrowser } from './yieldToBrowser';

export function createBrowserAdapters({ serverUrl, standInUrl }: DevelopmentAddresses): Adapters {
  return {
    serverUrl,
    allowsInsecureServer: true,
    locale: {
      ...getDeviceLocale(),
      // expo-localization reports no clock format in a browser.
      uses24HourClock: !Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions().hour12,
    },
    mediaSession: simulatedCar.mediaSession,
    sqlDriver: wasmSqlDriver,
    quarantineDatabase: quarantineWasmDatabase,
    restartApp: async () => window.location.reload(),
    databaseFileStore: wasmDatabaseFileStore,
    httpClient: createProxyHttpClient(standInUrl),
    serverHttpClient: axios.create(),
    settingsStorage: AsyncStorage,
    secretStore: browserSecretStore,
    fileStore: browserFileStore,
    fileExchange: browserFileExchange,
    networkMonitor: createStandInNetworkMonitor(standInUrl),
    appLifecycle: createAppLifecycle(),
    yieldToEventLoop: yieldToBrowser,
    audioPlayer: createBrowserAudioPlayer(),
    createDeviceVoice: createBrowserVoice,
    ...browserSharing,
    notifier: browserNotifier,
    readAverageColor,
    deviceTranslator: createStandInTranslator(standInUrl),
    billing: createBrowserBilling(),
  };
}
