import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ListRow } from '../components/ListRow';
import { RowLayout } from '../components/RowLayout';
import { Text } from '../components/Text';
import type { TimePickerRowProps } from '../components/TimePickerRow';
import { useColors } from '../theme';
import { isDarkPalette } from '../theme/libraryThemes';
import { formatMinuteOfDay } from '../utils/formatting';

/** iOS shows its picker in the row. On Android the row opens a dialog. */
export function PhoneTimePickerRow({
  title,
  minuteOfDay,
  onChange,
}: TimePickerRowProps): ReactNode {
  const colors = useColors();
  const pickerProps = {
    mode: 'time',
    // A local day can lack an hour, because of daylight saving time.
    timeZoneName: 'UTC',
    // iOS ignores the timestamp 0, so the day is not the epoch's.
    value: new Date(Date.UTC(2001, 0, 1, 0, minuteOfDay)),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(date.getUTCHours() * 60 + date.getUTCMinutes()),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <ListRow
        title={title}
        trailing={
          <Text variant="bodyMedium" color="primary">
            {formatMinuteOfDay(minuteOfDay)}
          </Text>
        }
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, onError: console.error })}
      />
    );
  }
  return (
    <RowLayout
      title={title}
      trailing={
        <DateTimePicker
          {...pickerProps}
          display="compact"
          accentColor={colors.primary}
          themeVariant={isDarkPalette(colors) ? 'dark' : 'light'}
        />
      }
    />
  );
}
