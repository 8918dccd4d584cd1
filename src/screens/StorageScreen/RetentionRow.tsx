import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useCommand } from '../../queries/useCommand';
import { formatArticleCount } from '../../utils/formatting';

interface PendingChange {
  dayCount: number;
  expiredCount: number;
}

const TITLE = 'Keep stories';
const RETENTION_OPTIONS = [
  { value: 7, label: 'For a week' },
  { value: 30, label: 'For a month' },
  { value: 90, label: 'For three months' },
  { value: 365, label: 'For a year' },
  { value: null, label: 'Forever' },
];

export function RetentionRow(): ReactNode {
  const { feeds } = useServices();
  const [retentionDays, setRetentionDays] = useSetting('retentionDays');
  const [isChoosing, setIsChoosing] = useState(false);
  const [pendingChange, setPendingChange] = useState<PendingChange | null>(null);
  const selection = useCommand({ mutationFn: selectRetention });
  const selectedOption = RETENTION_OPTIONS.find(({ value }) => value === retentionDays);

  /** Asks first if the new period deletes any article. */
  async function selectRetention(dayCount: number | null): Promise<void> {
    if (dayCount === null) return setRetentionDays(null);
    const expiredCount = await feeds.countExpiredArticles(dayCount);
    if (expiredCount > 0) setPendingChange({ dayCount, expiredCount });
    else setRetentionDays(dayCount);
  }

  function applyChange({ dayCount }: PendingChange): Promise<void> {
    setRetentionDays(dayCount);
    return feeds.pruneArticles();
  }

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
          onSelect={selection.mutate}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {pendingChange && (
        <ConfirmDialog
          title={`Delete ${formatArticleCount(pendingChange.expiredCount)}?`}
          message={`Stories that arrived more than ${pendingChange.dayCount} days ago are deleted, read or not.`}
          confirmLabel="Delete"
          onConfirm={() => applyChange(pendingChange)}
          onClose={() => setPendingChange(null)}
        />
      )}
    </>
  );
}
