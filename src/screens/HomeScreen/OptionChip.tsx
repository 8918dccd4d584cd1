import { type ReactNode, useState } from 'react';
import { Chip } from '../../components/Chip';
import { type Option, OptionSheet } from '../../components/OptionSheet';

interface OptionChipProps {
  name: string;
  /** The label of the option that clears the choice. */
  allLabel: string;
  options: Option<number>[];
  selectedId: number | undefined;
  onSelect: (id: number | undefined) => void;
}

/** A filter chip that opens a sheet of options. It is hidden while there are none. */
export function OptionChip({
  name,
  allLabel,
  options,
  selectedId,
  onSelect,
}: OptionChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === selectedId);
  if (options.length === 0) return null;

  return (
    <>
      <Chip
        label={selectedOption?.label ?? name}
        accessibilityLabel={selectedOption ? `${name}: ${selectedOption.label}` : name}
        isSelected={selectedOption !== undefined}
        hasDropdown
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={name}
          options={[{ value: null, label: allLabel }, ...options]}
          selectedValue={selectedId ?? null}
          onSelect={(id) => onSelect(id ?? undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
