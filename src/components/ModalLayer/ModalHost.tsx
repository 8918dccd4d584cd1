import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useLayerAccessibility } from './layerStack';

/** Renders each `ModalLayer` within `children` on top of them. */
export function ModalHost({ children }: PropsWithChildren): ReactNode {
  return (
    <Portal.Host>
      <View {...useLayerAccessibility()} collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal.Host>
  );
}
