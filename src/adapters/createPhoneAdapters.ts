import { systemNotifier } from './systemNotifier';
import { systemSharing } from './systemSharing';
import { tourOnlyBilling } from '../entitlements/tourOnlyBilling';
import { createPhoneAudioPlayer } from './createPhoneAudioPlayer';
import { createDeviceVoice } from './createDeviceVoice';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Adapters } from '../createServices';
import { createAppLifecycle } from './createAppLifecycle';
import { createHttpClient } from './createHttpClient';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createSqliteDriver } from './createSqliteDriver';
import { createSystemMediaSession } from './createSystemMediaSession';
import { deviceFileStore } from './deviceFileStore';
import { getDeviceLocale } from './getDeviceLocale';
import { keystore } from './keystore';
import { systemFileExchange } from './systemFileExchange';

export function createPhoneAdapters(serverUrl: string | null): Adapters {
  return {
    serverUrl,
    locale: getDeviceLocale(),
    mediaSession: createSystemMediaSession(),
    sqlDriver: createSqliteDriver(),
    httpClient: createHttpClient(),
    settingsStorage: AsyncStorage,
    secretStore: keystore,
    fileStore: deviceFileStore,
    fileExchange: systemFileExchange,
    networkMonitor: createNetworkMonitor(),
    appLifecycle: createAppLifecycle(),
    audioPlayer: createPhoneAudioPlayer(),
    createDeviceVoice,
    ...systemSharing,
    notifier: systemNotifier,
    billing: tourOnlyBilling,
  };
}
