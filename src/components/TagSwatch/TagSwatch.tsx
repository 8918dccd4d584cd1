import type { LucideIcon } from 'lucide-react-native';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FIXED_COLORS } from '../../theme';
import { styles } from './TagSwatch.styles';

interface TagSwatchProps {
  color: string;
  icon?: LucideIcon | null;
}

export function TagSwatch({ color, icon: Glyph = Tag }: TagSwatchProps): ReactNode {
  return (
    <View aria-hidden style={[styles.swatch, { backgroundColor: color }]}>
      {Glyph && <Glyph size={16} color={FIXED_COLORS.white} />}
    </View>
  );
}
