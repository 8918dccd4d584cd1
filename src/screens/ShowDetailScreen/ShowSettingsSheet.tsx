import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import type { Show } from '../../database/repositories/showRepository';
import { useServices } from '../../hooks/useServices';
import { formatSpeed } from '../../playback/formatPlayback';
import { useShowSettingsMutation } from '../../queries/showQueries';
import { useCommand } from '../../queries/useCommand';
import { normalizeSpeed, VOICE_PREF_RANGES } from '../../speech/voiceStore';
import { StepperRow } from './StepperRow';

const SKIP_RANGE = { minimum: 0, maximum: 600, step: 5 };
const DOWNLOAD_RANGE = { minimum: 0, maximum: 10, step: 1 };

function formatSkip(seconds: number): string {
  return seconds === 0 ? 'Off' : `${seconds} s`;
}

export function ShowSettingsSheet({
  show,
  onClose,
}: {
  show: Show;
  onClose: () => void;
}): ReactNode {
  const { podcasts } = useServices();
  const { mutate: updateSettings, isPending, variables } = useShowSettingsMutation(show.id);
  const { mutate: setQueueing } = useCommand({
    mutationFn: (isEnabled: boolean) => podcasts.setAutomaticQueueing(show.id, isEnabled),
  });
  const settings = { ...show, ...(isPending && variables) };

  return (
    <Sheet title="Show settings" layout="padded" onClose={onClose}>
      <Section title="Playback">
        <Card>
          <StepperRow
            title="Speed"
            value={settings.speed}
            range={VOICE_PREF_RANGES.speed}
            formatValue={formatSpeed}
            onChange={(speed) => updateSettings({ speed: normalizeSpeed(speed) })}
          />
          <StepperRow
            title="Skip the start"
            value={settings.skipStartSec}
            range={SKIP_RANGE}
            formatValue={formatSkip}
            onChange={(skipStartSec) => updateSettings({ skipStartSec })}
          />
          <StepperRow
            title="Skip the end"
            value={settings.skipEndSec}
            range={SKIP_RANGE}
            formatValue={formatSkip}
            onChange={(skipEndSec) => updateSettings({ skipEndSec })}
          />
        </Card>
      </Section>
      <Section
        title="Episodes"
        note={
          show.subscribed ? undefined : 'Subscribe to add or download new episodes automatically.'
        }
      >
        <Card>
          <SwitchRow
            title="Oldest first"
            value={settings.oldestFirst}
            onChange={(oldestFirst) => updateSettings({ oldestFirst })}
          />
          {show.subscribed && (
            <SwitchRow
              title="Add new episodes to Playlist"
              value={show.queueingEnabledAt !== null}
              onChange={setQueueing}
            />
          )}
          {show.subscribed && (
            <StepperRow
              title="Download the newest"
              value={settings.downloadCount}
              range={DOWNLOAD_RANGE}
              formatValue={(count) => (count === 0 ? 'Off' : String(count))}
              onChange={(downloadCount) => updateSettings({ downloadCount })}
            />
          )}
        </Card>
      </Section>
    </Sheet>
  );
}
