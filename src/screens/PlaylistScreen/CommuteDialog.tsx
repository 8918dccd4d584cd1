import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { LabeledSlider } from '../../components/LabeledSlider';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useVoicePrefs } from '../../hooks/useVoicePrefs';
import { useCommand } from '../../queries/useCommand';
import { sumDurations } from '../../queue/planCommute';
import { COMMUTE_MINUTE_RANGE } from '../../stores/settingsStore';
import { formatDuration } from '../../utils/formatting';

export function CommuteDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { notices, playback, queue } = useServices();
  const voiceSpeed = useVoicePrefs((prefs) => prefs.speed);
  const [minutes, setMinutes] = useSetting('commuteMinutes');
  const [includesEpisodes, setIncludesEpisodes] = useState(false);
  const fillRequest = useCommand({ mutationFn: fillQueue, onSuccess: onClose });

  async function fillQueue(): Promise<void> {
    const items = await queue.planCommute({
      durationSec: minutes * 60,
      voiceSpeed,
      includesEpisodes,
    });
    await playback.appendItems(items);
    notices.showNotice(
      items.length > 0
        ? `${items.length} added · ${formatDuration(sumDurations(items))}`
        : 'Nothing unread fits that time',
    );
  }

  return (
    <Dialog
      title="Fill my commute"
      message="Adds unread stories from a mix of your sources, timed at your listening speed."
      confirmLabel="Fill"
      isConfirming={fillRequest.isPending}
      onConfirm={fillRequest.mutate}
      onClose={onClose}
    >
      <LabeledSlider
        label="Journey time"
        value={minutes}
        minimumValue={COMMUTE_MINUTE_RANGE.minimum}
        maximumValue={COMMUTE_MINUTE_RANGE.maximum}
        step={5}
        formatValue={(value) => formatDuration(value * 60)}
        onChange={setMinutes}
      />
      <Card>
        <SwitchRow
          title="Include podcasts"
          value={includesEpisodes}
          onChange={setIncludesEpisodes}
        />
      </Card>
    </Dialog>
  );
}
