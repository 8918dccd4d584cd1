import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from '../ListRow';
import { SelectionMark } from '../SelectionMark';
import { useStyles } from './ChoiceRow.styles';

interface ChoiceRowProps extends Omit<ListRowProps, 'icon' | 'isChecked'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function ChoiceRow({ isSelected, leading, ...rowProps }: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={isSelected && styles.selectedRow}>
      <ListRow
        trailing={null}
        {...rowProps}
        isChecked={isSelected}
        leading={
          <>
            <SelectionMark kind={rowProps.role} isSelected={isSelected} />
            {leading}
          </>
        }
      />
    </View>
  );
}
