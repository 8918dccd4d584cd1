import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme';
import { SheetFrame } from '../SheetFrame';
import { Text } from '../Text';
import { styles } from './Sheet.styles';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** `rows` lets children span the sheet; `padded` insets and spaces them. */
  layout?: 'rows' | 'padded';
}

/** A titled bottom sheet that fits its content. It is open while it is mounted. */
export function Sheet({ title, onClose, layout = 'rows', children }: SheetProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
  return (
    <SheetFrame label={title} onClose={onClose}>
      <BottomSheetScrollView contentContainerStyle={{ paddingBottom }}>
        <Text variant="sheetTitle" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <View style={layout === 'padded' && styles.padded}>{children}</View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
