import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { ListRow } from '../ListRow';
import { type RowLayoutProps } from '../RowLayout';

interface SwitchRowProps extends Omit<RowLayoutProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row toggles the switch, and a screen reader finds the two as one control. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden>
          <Switch value={value} disabled={rowProps.isDisabled} onValueChange={onChange} />
        </View>
      }
    />
  );
}
