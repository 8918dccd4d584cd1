import Moon from 'lucide-react-native/icons/moon';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSetting } from '../../../hooks/useSetting';
import { formatMinuteOfDay } from '../../../notifications/quietHours';
import { formatDuration } from '../../../utils/formatting';
import { TimePicker } from './TimePicker';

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
  const [editedBound, setEditedBound] = useState<'start' | 'end'>('start');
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
      </Card>
      {isEnabled && (
        <>
          <SegmentedControl
            segments={[
              { value: 'start', label: `From ${formatMinuteOfDay(startMinute)}` },
              { value: 'end', label: `Until ${formatMinuteOfDay(endMinute)}` },
            ]}
            value={editedBound}
            onChange={setEditedBound}
          />
          {editedBound === 'start' ? (
            <TimePicker minuteOfDay={startMinute} onChange={setStartMinute} />
          ) : (
            <TimePicker minuteOfDay={endMinute} onChange={setEndMinute} />
          )}
        </>
      )}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
