import { type PropsWithChildren, type ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useBackButton } from '../../hooks/useBackButton';
import { pushLayer, useLayerAccessibility } from './layerStack';

interface ModalLayerProps extends PropsWithChildren {
  /** Announced by screen readers. */
  label: string;
  /** Called for the back button and a screen reader's escape gesture. */
  onClose: () => void;
}

/** Covers the window while it is mounted. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactNode {
  const layerId = useId();
  useBackButton(onClose);
  useLayoutEffect(() => pushLayer(layerId), [layerId]);
  // A layout effect precedes the portal's content, so a field with `autoFocus` keeps its focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        {...useLayerAccessibility(layerId)}
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onClose}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
