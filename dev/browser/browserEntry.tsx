import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AccessibilityInfo } from 'react-native';
import { App } from '../../App';
import { createServices } from '../../src/createServices';
import { startForegroundRefresh } from '../../src/library/startForegroundRefresh';
import { getDevelopmentAddresses } from '../addresses';
import { CarSimulator } from '../car/CarSimulator';
import { listenToMediaKeys } from '../car/listenToMediaKeys';
import { loadSampleLibrary } from '../scenarios/loadSampleLibrary';
import { addPreviewStyles } from './addPreviewStyles';
import { BrowserTimePickerRow } from './BrowserTimePickerRow';
import { BrowserWebView } from './BrowserWebView';
import { createBrowserAdapters } from './createBrowserAdapters';
import { hasBrowserVoices } from './createBrowserVoice';
import { emulateTouchPresses } from './emulateTouchPresses';
import { takeOverFromOtherTabs } from './takeOverFromOtherTabs';

// react-native-web cannot detect a screen reader, and always reports one.
AccessibilityInfo.isScreenReaderEnabled = async () => false;

const parameters = new URLSearchParams(window.location.search);
const addresses = getDevelopmentAddresses(window.location.href);
const adapters = createBrowserAdapters(addresses);
const services = createServices(adapters);

/** Makes the preview audible in a browser that has no voice of its own. */
async function selectOnlineVoices(): Promise<void> {
  const { listVoices, selectVoice } = services.speech;
  const onlineVoices = await listVoices('online');
  // The last selection for a language stands, so the list's first voice is selected last.
  onlineVoices.reverse().forEach(selectVoice);
}

/** Skips `task` once it has completed in this browser, so that a reload behaves like a restart. */
async function runOnce(storageKey: string, task: () => Promise<void>): Promise<void> {
  if (localStorage.getItem(storageKey)) return;
  await task();
  localStorage.setItem(storageKey, 'true');
}

/** The steps are separate because the flows restore the result of the first from a snapshot. */
async function loadScenario(): Promise<void> {
  if (parameters.get('scenario') !== 'sample') return;
  await runOnce('isSampleLoaded', async () => {
    await loadSampleLibrary(services, addresses.standInUrl);
    // The write-ahead log is several times the size of the database.
    await adapters.sqlDriver.executeStatement('PRAGMA wal_checkpoint(TRUNCATE)');
  });
  await runOnce('isSampleConfigured', async () => {
    services.settingsStore.setState({ hasCompletedOnboarding: true });
    if (!hasBrowserVoices()) await selectOnlineVoices();
  });
}

const previewServices = { ...services, ready: services.ready.then(loadScenario) };

takeOverFromOtherTabs();
emulateTouchPresses();
addPreviewStyles();
listenToMediaKeys();
if (parameters.get('refresh') !== 'manual') startForegroundRefresh(services);
registerRootComponent(() =>
  parameters.get('display') === 'car' ? (
    <CarSimulator services={previewServices} />
  ) : (
    <App services={previewServices} timePickerRow={BrowserTimePickerRow} webView={BrowserWebView} />
  ),
);
