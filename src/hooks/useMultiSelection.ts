import { xor } from 'es-toolkit/array';
import { useState } from 'react';

export interface MultiSelection {
  /** Null outside selection mode. */
  selectedIds: number[] | null;
  startSelection: () => void;
  endSelection: () => void;
  toggleId: (id: number) => void;
  setSelectedIds: (ids: number[]) => void;
}

export function useMultiSelection(): MultiSelection {
  const [selectedIds, setSelectedIds] = useState<number[] | null>(null);
  return {
    selectedIds,
    setSelectedIds,
    startSelection: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(null),
    toggleId: (id) => setSelectedIds((ids) => xor(ids ?? [], [id])),
  };
}
