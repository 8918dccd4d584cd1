import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { reloadAppAsync } from 'expo';
import type { Adapters } from '../createServices';
import { tourOnlyBilling } from '../entitlements/tourOnlyBilling';
import { createAppLifecycle } from './createAppLifecycle';
import { createDatabaseAdapters } from './createDatabaseAdapters';
import { createDeviceVoice } from './createDeviceVoice';
import { createHttpClient } from './createHttpClient';
import { createPhoneAudioPlayer } from './createPhoneAudioPlayer';
import { createSystemMediaSession } from './createSystemMediaSession';
import { deviceDatabaseFileStore } from './deviceDatabaseFileStore';
import { deviceFileStore } from './deviceFileStore';
import { startNetworkMonitor } from './deviceNetworkMonitor';
import { getDeviceLocale } from './getDeviceLocale';
import { keystore } from './keystore';
import { readAverageColor } from './readAverageColor';
import { systemFileExchange } from './systemFileExchange';
import { systemNotifier } from './systemNotifier';
import { systemSharing } from './systemSharing';
import { systemTranslator } from './systemTranslator';
import { yieldToEventLoop } from './yieldToEventLoop';

export function createPhoneAdapters(serverUrl: string | null): Adapters {
  return {
    serverUrl,
    locale: getDeviceLocale(),
    mediaSession: createSystemMediaSession(),
    ...createDatabaseAdapters(),
    restartApp: () => reloadAppAsync(),
    databaseFileStore: deviceDatabaseFileStore,
    httpClient: createHttpClient(),
    serverHttpClient: axios.create(),
    settingsStorage: AsyncStorage,
    secretStore: keystore,
    fileStore: deviceFileStore,
    fileExchange: systemFileExchange,
    networkMonitor: startNetworkMonitor(),
    appLifecycle: createAppLifecycle(),
    yieldToEventLoop,
    audioPlayer: createPhoneAudioPlayer(),
    createDeviceVoice,
    ...systemSharing,
    notifier: systemNotifier,
    readAverageColor,
    deviceTranslator: systemTranslator,
    billing: tourOnlyBilling,
  };
}
