import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle } from '../core/createCoreServices';

export function createAppLifecycle(): AppLifecycle {
  const store = createStore(() => ({ isForeground: AppState.currentState === 'active' }));
  AppState.addEventListener('change', (state) =>
    store.setState({ isForeground: state === 'active' }),
  );
  return store;
}
