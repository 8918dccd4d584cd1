import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { TimePickerRow } from '../../../components/TimePickerRow';
import { useSetting } from '../../../hooks/useSetting';
import { formatDuration } from '../../../utils/formatting';

const MINUTES_PER_DAY = 24 * 60;

function describeDuration(startMinute: number, endMinute: number): string {
  if (startMinute === endMinute) return 'Choose two different times';
  const minuteCount = (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${formatDuration(minuteCount * 60)} every ${startMinute > endMinute ? 'night' : 'day'}`;
}

export function QuietHoursSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [isEnabled, setIsEnabled] = useSetting('quietHoursEnabled');
  const [startMinute, setStartMinute] = useSetting('quietStartMinute');
  const [endMinute, setEndMinute] = useSetting('quietEndMinute');
  return (
    <Sheet title="Quiet hours" layout="padded" onClose={onClose}>
      <Card>
        <SwitchRow
          icon={Moon}
          title="Pause notifications"
          subtitle={isEnabled ? describeDuration(startMinute, endMinute) : 'Off'}
          value={isEnabled}
          onChange={setIsEnabled}
        />
        {isEnabled && (
          <TimePickerRow title="From" minuteOfDay={startMinute} onChange={setStartMinute} />
        )}
        {isEnabled && (
          <TimePickerRow title="Until" minuteOfDay={endMinute} onChange={setEndMinute} />
        )}
      </Card>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
