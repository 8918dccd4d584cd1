import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactNode, useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { useSetting } from '../../hooks/useSetting';

const TITLE = 'Keep stories';
const RETENTION_OPTIONS = [
  { value: 7, label: 'For a week' },
  { value: 30, label: 'For a month' },
  { value: 90, label: 'For three months' },
  { value: 365, label: 'For a year' },
  { value: null, label: 'Forever' },
];

export function RetentionRow(): ReactNode {
  const [retentionDays, setRetentionDays] = useSetting('retentionDays');
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedOption = RETENTION_OPTIONS.find(({ value }) => value === retentionDays);
  return (
    <>
      <ListRow
        icon={CalendarClock}
        title={TITLE}
        subtitle={selectedOption?.label}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={TITLE}
          options={RETENTION_OPTIONS}
          selectedValue={retentionDays}
          onSelect={setRetentionDays}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
