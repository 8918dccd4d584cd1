import type { ReactNode } from 'react';
import { ChoiceRow } from '../ChoiceRow';
import { ListSheet } from '../ListSheet';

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
    <ListSheet
      title={title}
      items={options}
      onClose={onClose}
      renderItem={({ value, label, detail, leading }) => (
        <ChoiceRow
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
      )}
    />
  );
}
