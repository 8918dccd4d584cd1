import { useStore } from 'zustand';
import type { Settings } from '../stores/settingsStore';
import { useServices } from './useServices';

/** Returns one setting and its setter, like `useState`. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settingsStore } = useServices();
  const currentValue = useStore(settingsStore, (settings) => settings[key]);
  return [currentValue, (value) => settingsStore.setState({ [key]: value })];
}
