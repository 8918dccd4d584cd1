import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

export interface LayerContent extends PropsWithChildren {
  /** Announced by screen readers. */
  label: string;
  /** Called for the back button and a screen reader's escape gesture. */
  onClose: () => void;
  /** How `children` leave. By default they fade. */
  exit?: 'fade' | 'slide';
  /** Is drawn behind `children`, and fades out where it is. */
  backdrop?: ReactNode;
}

export interface Layer {
  id: string;
  hostId: string;
  /** Null during the exit animation. */
  content: LayerContent | null;
}

/** Keeps the host of an error boundary's fallback from rendering the layers of the failed tree. */
export const HostIdContext = createContext('');

/** `layers` is ordered from bottom to top. */
const layerStore = createStore<{ layers: Layer[] }>(() => ({ layers: [] }));

/** Replaces the layer with the same `id`, or else adds `layer` on top. */
export function upsertLayer(layer: Layer): void {
  layerStore.setState(({ layers }) => ({
    layers: layers.some(({ id }) => id === layer.id)
      ? layers.map((other) => (other.id === layer.id ? layer : other))
      : [...layers, layer],
  }));
}

export function removeLayer(layerId: string): void {
  layerStore.setState(({ layers }) => ({ layers: layers.filter(({ id }) => id !== layerId) }));
}

function findTopLayerId({ layers }: { layers: Layer[] }): string | undefined {
  return layers.findLast(({ content }) => content !== null)?.id;
}

export function useLayers(): Layer[] {
  return useStore(layerStore).layers;
}

export function useIsTopLayer(layerId: string): boolean {
  return useStore(layerStore, (state) => findTopLayerId(state) === layerId);
}

export function useHasOpenLayer(): boolean {
  return useStore(layerStore, (state) => findTopLayerId(state) !== undefined);
}
