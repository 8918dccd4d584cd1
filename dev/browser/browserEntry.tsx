import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { createServices } from '../../src/createServices';
import { startForegroundRefresh } from '../../src/library/startForegroundRefresh';
import { getDevelopmentAddresses } from '../addresses';
import { CarSimulator } from '../car/CarSimulator';
import { loadSampleLibrary } from '../scenarios/loadSampleLibrary';
import { BrowserWebView } from './BrowserWebView';
import { createBrowserAdapters } from './createBrowserAdapters';
import { hasBrowserVoices } from './createBrowserVoice';
import { emulateTouchPresses } from './emulateTouchPresses';
import { takeOverFromOtherTabs } from './takeOverFromOtherTabs';

const SAMPLE_LOADED_KEY = 'isSampleLoaded';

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

/** Loads the sample library once, so that a reload behaves like a restart. */
async function loadScenario(): Promise<void> {
  if (parameters.get('scenario') !== 'sample' || localStorage.getItem(SAMPLE_LOADED_KEY)) return;
  await loadSampleLibrary(services, addresses.standInUrl);
  if (!hasBrowserVoices()) await selectOnlineVoices();
  localStorage.setItem(SAMPLE_LOADED_KEY, 'true');
}

const previewServices = { ...services, ready: services.ready.then(loadScenario) };

takeOverFromOtherTabs();
emulateTouchPresses();
startForegroundRefresh(services);
registerRootComponent(() =>
  parameters.get('display') === 'car' ? (
    <CarSimulator services={previewServices} />
  ) : (
    <App services={previewServices} webView={BrowserWebView} />
  ),
);
