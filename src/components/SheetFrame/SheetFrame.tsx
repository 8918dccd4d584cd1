import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT, SPACING } from '../../theme';
import { ModalLayer } from '../ModalLayer';
import { useStyles } from './SheetFrame.styles';

interface SheetFrameProps {
  /** Announced by screen readers. */
  label: string;
  onClose: () => void;
  /** Otherwise the sheet fits `children`, which must then be a view of @gorhom/bottom-sheet. */
  isFullHeight?: boolean;
  /** Covers the window, without a handle. `children` draw the background and the safe areas. */
  isFullScreen?: boolean;
  /** Limits the height of a full-height sheet, in dp. */
  maxHeight?: number;
  /** Leaves the screen behind it undimmed, for a sheet that changes how that screen looks. */
  hasClearBackdrop?: boolean;
  children: ReactNode;
}

/** Without it, the sheet also takes the sideways drags of a slider or a gallery. */
const VERTICAL_ACTIVATION_RANGE: [number, number] = [-8, 8];

const FULL_SCREEN_PROPS = {
  topInset: 0,
  handleComponent: null,
  backgroundComponent: null,
  style: undefined,
};

/** Only receives the press. It slides out with the sheet, so `SheetFrame` draws the scrim. */
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close sheet"
      style={[props.style, styles.backdrop]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** A modal bottom sheet. It is open while it is mounted. */
export function SheetFrame({
  label,
  onClose,
  isFullScreen = false,
  isFullHeight = isFullScreen,
  maxHeight,
  hasClearBackdrop = false,
  children,
}: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const animatedIndex = useSharedValue(-1);
  const scrimOpacity = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.get() + 1, 0, 1) }));
  const insets = useSafeAreaInsets();
  const snapPoints = [maxHeight ?? '100%'];
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - LAYOUT.columnWidth) / 2);
  const scrim = <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimOpacity]} />;

  return (
    <ModalLayer label={label} exit="slide" backdrop={!hasClearBackdrop && scrim} onClose={onClose}>
      <BottomSheet
        animatedIndex={animatedIndex}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={isFullHeight ? snapPoints : undefined}
        enableDynamicSizing={!isFullHeight}
        // A full-height sheet holds sliders and its own scrolling, so only its handle drags it.
        enableContentPanningGesture={!isFullHeight}
        enablePanDownToClose
        activeOffsetY={VERTICAL_ACTIVATION_RANGE}
        topInset={insets.top + SPACING.xl}
        onClose={onClose}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        style={{ marginHorizontal }}
        {...(isFullScreen && FULL_SCREEN_PROPS)}
      >
        {children}
      </BottomSheet>
    </ModalLayer>
  );
}
