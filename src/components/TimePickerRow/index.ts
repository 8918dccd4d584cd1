export { TimePickerRow, TimePickerRowContext, type TimePickerRowProps } from './TimePickerRow';
