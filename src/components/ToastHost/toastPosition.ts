import { useFocusEffect } from '@react-navigation/native';
import { createStore, useStore } from 'zustand';
import { useHasOpenLayer } from '../ModalLayer';

const positionStore = createStore(() => ({ isTopRequested: false }));

function requestTopPosition(): () => void {
  positionStore.setState({ isTopRequested: true });
  return () => positionStore.setState({ isTopRequested: false });
}

/** For a screen whose main button a toast would cover: moves toasts to the top while it is focused. */
export function useTopToasts(): void {
  useFocusEffect(requestTopPosition);
}

export function useToastPosition(): 'top' | 'bottom' {
  const { isTopRequested } = useStore(positionStore);
  // An open sheet has its controls at the bottom of the window.
  const hasOpenLayer = useHasOpenLayer();
  return isTopRequested || hasOpenLayer ? 'top' : 'bottom';
}
