import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { RowLayout, type RowLayoutProps } from '../RowLayout';
import { Touchable } from '../Touchable';
import { styles } from './ListRow.styles';

export interface ListRowProps extends RowLayoutProps {
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  /** A second control, beside the row rather than in it, so that screen readers reach both. */
  accessory?: ReactNode;
}

const CHEVRON = <Icon icon={ChevronRight} size={18} color="onSurfaceVariant" />;

/** A pressable row. It ends in a chevron unless `trailing` is given; null removes the chevron. */
export function ListRow({
  role = 'button',
  isChecked,
  onPress,
  isDisabled,
  accessory,
  trailing = CHEVRON,
  ...layoutProps
}: ListRowProps): ReactNode {
  const pressableArea = (
    <Touchable
      kind="row"
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={Boolean(accessory) && styles.pressableArea}
    >
      <RowLayout {...layoutProps} trailing={trailing} />
    </Touchable>
  );
  if (!accessory) return pressableArea;

  return (
    <View style={styles.row}>
      {pressableArea}
      {accessory}
    </View>
  );
}
