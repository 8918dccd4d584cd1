import type { ReactNode } from 'react';
import { type TextStyle, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Text } from '../Text';
import { TAB_LIST_PROPS, TAB_ROLE } from '../Touchable';
import { useStyles } from './SegmentedControl.styles';

interface SegmentedControlProps<Value> {
  segments: readonly { value: Value; label: string; labelStyle?: TextStyle }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View {...TAB_LIST_PROPS} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <TouchableRipple
            key={segment.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            borderless
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
              style={[styles.label, segment.labelStyle]}
            >
              {segment.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}
