import Moon from 'lucide-react-native/icons/moon';
import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { isExpired, type SleepDuration, type SleepTimer } from '../../playback/sleepTimer';
import { formatDuration } from '../../utils/formatting';
import { Chip } from '../Chip';
import { OptionSheet } from '../OptionSheet';

const OPTIONS: { value: SleepDuration | null; label: string }[] = [
  { value: null, label: 'Off' },
  ...[5, 15, 30, 45, 60].map((minutes) => ({ value: minutes, label: `${minutes} minutes` })),
  { value: 'endOfItem', label: 'When this one ends' },
];

const CLOCK_INTERVAL_MS = 10_000;

export function SleepTimerControl(): ReactNode {
  const { playback } = useServices();
  const sleepTimer = usePlaybackState((state) => state.sleepTimer);
  const remainingTime = useSyncExternalStore(subscribeToClock, () =>
    formatRemainingTime(sleepTimer),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Chip
        icon={Moon}
        label={remainingTime ?? 'Sleep'}
        accessibilityLabel={`Sleep timer, ${remainingTime ?? 'off'}`}
        isSelected={remainingTime !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Sleep timer"
          options={OPTIONS}
          selectedValue={remainingTime === null ? null : sleepTimer?.duration}
          onSelect={playback.setSleepTimer}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, CLOCK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns null if there is no timer or its deadline has passed. */
function formatRemainingTime(sleepTimer: SleepTimer | null): string | null {
  if (!sleepTimer || isExpired(sleepTimer)) return null;
  if (sleepTimer.duration === 'endOfItem') return 'At end';
  return formatDuration((sleepTimer.deadlineTime - Date.now()) / 1000);
}
