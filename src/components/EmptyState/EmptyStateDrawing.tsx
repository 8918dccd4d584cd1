import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { FIXED_COLORS, useColors } from '../../theme';
import { Icon } from '../Icon';
import { styles } from './EmptyState.styles';

/** A page on a tinted disc. It shows `icon`, or else lines of text and sound waves. */
export function EmptyStateDrawing({ icon }: { icon?: LucideIcon }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={152} height={120} viewBox="0 0 152 120">
        <Circle cx={76} cy={60} r={60} fill={colors.primaryContainer} />
        <Rect
          x={40}
          y={19}
          width={72}
          height={82}
          rx={10}
          fill={colors.surface}
          stroke={colors.outline}
        />
        {!icon && (
          <G fill="none" strokeWidth={6} strokeLinecap="round">
            <Path d="M54 38H83" stroke={colors.onSurface} />
            <Path d="M54 53H98M54 83H83" stroke={colors.outline} />
            <Path d="M54 68H98" stroke={FIXED_COLORS.illustrationHighlight} />
            <Path
              d="M124 46Q134 60 124 74M138 35Q156 60 138 85"
              stroke={colors.primary}
              strokeWidth={5}
            />
          </G>
        )}
      </Svg>
      {icon && (
        <View style={styles.iconOverlay}>
          <Icon icon={icon} size={32} color="primary" />
        </View>
      )}
    </View>
  );
}
