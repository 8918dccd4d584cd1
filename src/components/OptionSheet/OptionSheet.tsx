import type { ReactNode } from 'react';
import { ChoiceRow } from '../ChoiceRow';
import { Sheet } from '../Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet for choosing one of `options`. It closes after a choice. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(({ value, label, detail, leading }) => (
        <ChoiceRow
          key={String(value)}
          role="radio"
          title={label}
          subtitle={detail}
          leading={leading}
          isSelected={value === selectedValue}
          onPress={() => {
            onClose();
            onSelect(value);
          }}
        />
      ))}
    </Sheet>
  );
}
