import { difference, isSubset } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { ChoiceRow } from '../../components/ChoiceRow';
import type { RowLayoutProps } from '../../components/RowLayout';
import type { MultiSelection } from '../../hooks/useMultiSelection';

interface GroupChoiceRowProps extends Pick<RowLayoutProps, 'title' | 'subtitle' | 'leading'> {
  feedIds: number[];
  selection: MultiSelection;
}

/** Selects or deselects all of `feedIds`. */
export function GroupChoiceRow({
  feedIds,
  selection,
  ...rowProps
}: GroupChoiceRowProps): ReactNode {
  const selectedIds = selection.selectedIds ?? [];
  const otherIds = difference(selectedIds, feedIds);
  const isEmpty = feedIds.length === 0;
  const isSelected = !isEmpty && isSubset(selectedIds, feedIds);
  return (
    <ChoiceRow
      role="checkbox"
      {...rowProps}
      isSelected={isSelected}
      isDisabled={isEmpty}
      onPress={() => selection.setSelectedIds(isSelected ? otherIds : [...otherIds, ...feedIds])}
    />
  );
}
