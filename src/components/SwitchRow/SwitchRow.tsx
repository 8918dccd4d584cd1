import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { ListRow } from '../ListRow';
import { type RowLayoutProps } from '../RowLayout';
import { useStyles } from './SwitchRow.styles';

interface SwitchRowProps extends Omit<RowLayoutProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so its touch target and its label are the row's. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View
            style={[
              styles.thumb,
              value && styles.checkedThumb,
              { transitionProperty: 'transform', transitionDuration: 120 },
            ]}
          />
        </View>
      }
    />
  );
}
