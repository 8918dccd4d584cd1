import { type ComponentType, createContext, createElement, type ReactNode, use } from 'react';

export interface TimePickerRowProps {
  title: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

/** Each entry point provides its platform's implementation. */
export const TimePickerRowContext = createContext<ComponentType<TimePickerRowProps> | null>(null);

/** A row of a card that shows a time of day, and edits it with the platform's picker. */
export function TimePickerRow(props: TimePickerRowProps): ReactNode {
  const implementation = use(TimePickerRowContext);
  if (!implementation) throw new Error('TimePickerRow was rendered outside TimePickerRowContext');
  return createElement(implementation, props);
}
