import { createNativeEmitter } from './createNativeEmitter';

const events = createNativeEmitter();

export const Platform = { OS: 'android', Version: 36 as number | string };
export const AppState = { currentState: 'active', addEventListener: events.addListener };
export const Linking = { addEventListener: events.addListener };

export const headlessTaskProviders = new Map<string, () => () => Promise<void>>();
export const AppRegistry = {
  registerHeadlessTask: (key: string, provider) => headlessTaskProviders.set(key, provider),
};

export function changeAppState(state: string) {
  AppState.currentState = state;
  events.emit('change', state);
}

export function openUrl(url: string) {
  events.emit('url', { url });
}

afterEach(() => {
  events.removeAllListeners();
  AppState.currentState = 'active';
  Platform.OS = 'android';
});
