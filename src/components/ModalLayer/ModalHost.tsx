import { type PropsWithChildren, type ReactNode, useEffect, useId } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeOut, SlideOutDown } from 'react-native-reanimated';
import {
  HostIdContext,
  type Layer,
  removeLayer,
  useHasOpenLayer,
  useIsTopLayer,
  useLayers,
} from './layerStack';
import { styles } from './ModalHost.styles';

const EXIT_DURATION_MS = 200;
/** Reanimated skips them when the system reduces motion. */
const EXIT_ANIMATIONS = {
  fade: FadeOut.duration(EXIT_DURATION_MS),
  slide: SlideOutDown.duration(EXIT_DURATION_MS),
};

/** React Native's `View` ignores `aria-modal`, so all but the top layer are hidden explicitly. */
function getAccessibilityProps(isHidden: boolean): AccessibilityProps {
  return {
    accessibilityElementsHidden: isHidden,
    importantForAccessibility: isHidden ? 'no-hide-descendants' : 'no',
  };
}

/**
 * An `exiting` view keeps its last props. Its parent therefore outlives it, unlike that of Paper's
 * `Portal`, and excludes it from touches and screen readers.
 */
function LayerView({ id, content }: Layer): ReactNode {
  const isTopLayer = useIsTopLayer(id);
  const isClosing = content === null;

  useEffect(() => {
    if (!isClosing) return undefined;
    const timeoutId = setTimeout(() => removeLayer(id), EXIT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [id, isClosing]);

  return (
    <View
      {...getAccessibilityProps(!isTopLayer)}
      role="dialog"
      aria-label={content?.label}
      // `false` would override `accessibilityElementsHidden`.
      aria-hidden={isClosing || undefined}
      onAccessibilityEscape={content?.onClose}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isClosing && styles.closingLayer]}
    >
      {content?.backdrop && (
        <Animated.View exiting={EXIT_ANIMATIONS.fade} style={StyleSheet.absoluteFill}>
          {content.backdrop}
        </Animated.View>
      )}
      {content && (
        <Animated.View
          exiting={EXIT_ANIMATIONS[content.exit ?? 'fade']}
          style={StyleSheet.absoluteFill}
        >
          {content.children}
        </Animated.View>
      )}
    </View>
  );
}

function LayerStack({ hostId }: { hostId: string }): ReactNode {
  const layers = useLayers().filter((layer) => layer.hostId === hostId);
  return layers.map((layer) => <LayerView key={layer.id} {...layer} />);
}

/** Renders each `ModalLayer` within `children` on top of them. */
export function ModalHost({ children }: PropsWithChildren): ReactNode {
  const hostId = useId();
  const isCovered = useHasOpenLayer();
  return (
    <HostIdContext value={hostId}>
      {/* Menus render in this host, where they have the same contexts as the layers. */}
      <Portal.Host>
        <View
          {...getAccessibilityProps(isCovered)}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
        <LayerStack hostId={hostId} />
      </Portal.Host>
    </HostIdContext>
  );
}
