import type { AccessibilityProps } from 'react-native';
import { createStore, useStore } from 'zustand';

/** The ids of the open layers, from bottom to top. */
const layerStore = createStore<{ layerIds: string[] }>(() => ({ layerIds: [] }));

/** Returns a function that removes `layerId` from the stack. */
export function pushLayer(layerId: string): () => void {
  layerStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
  return () =>
    layerStore.setState(({ layerIds }) => ({ layerIds: layerIds.filter((id) => id !== layerId) }));
}

/**
 * Returns the props that hide the layer `layerId`, or without it the screens, from screen readers
 * while another layer is on top. React Native's `View` ignores `aria-modal`.
 */
export function useLayerAccessibility(layerId?: string): AccessibilityProps {
  const isCovered = useStore(layerStore, ({ layerIds }) => layerIds.at(-1) !== layerId);
  return {
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'no',
  };
}

export function useHasOpenLayer(): boolean {
  return useStore(layerStore, ({ layerIds }) => layerIds.length > 0);
}
