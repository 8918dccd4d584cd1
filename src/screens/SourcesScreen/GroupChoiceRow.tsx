import { difference, isSubset } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { ChoiceRow } from '../../components/ChoiceRow';
import type { MultiSelection } from '../../hooks/useMultiSelection';

interface GroupChoiceRowProps {
  title: string;
  feedIds: number[];
  selection: MultiSelection;
}

/** Selects or deselects all of `feedIds`. */
export function GroupChoiceRow({ title, feedIds, selection }: GroupChoiceRowProps): ReactNode {
  const selectedIds = selection.selectedIds ?? [];
  const otherIds = difference(selectedIds, feedIds);
  const isEmpty = feedIds.length === 0;
  const isSelected = !isEmpty && isSubset(selectedIds, feedIds);
  return (
    <ChoiceRow
      role="checkbox"
      title={title}
      isSelected={isSelected}
      isDisabled={isEmpty}
      onPress={() => selection.setSelectedIds(isSelected ? otherIds : [...otherIds, ...feedIds])}
    />
  );
}
