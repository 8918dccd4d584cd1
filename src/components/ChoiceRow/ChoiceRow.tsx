import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowLayout, type RowLayoutProps } from '../RowLayout';
import { SelectionMark } from '../SelectionMark';
import { Touchable } from '../Touchable';
import { useStyles } from './ChoiceRow.styles';

interface ChoiceRowProps extends Omit<RowLayoutProps, 'icon'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  /** A second control, beside the row rather than in it, so that screen readers reach both. */
  accessory?: ReactNode;
}

export function ChoiceRow({
  role,
  isSelected,
  onPress,
  isDisabled,
  accessory,
  leading,
  ...layoutProps
}: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        role={role}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={styles.pressableArea}
      >
        <RowLayout
          {...layoutProps}
          leading={
            <>
              <SelectionMark isSelected={isSelected} />
              {leading}
            </>
          }
        />
      </Touchable>
      {accessory}
    </View>
  );
}
