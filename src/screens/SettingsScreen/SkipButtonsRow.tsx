import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactNode } from 'react';
import { SwitchRow } from '../../components/SwitchRow';
import { useSetting } from '../../hooks/useSetting';
import { SEEK_STEP_SEC } from '../../playback/playbackService';

export function SkipButtonsRow(): ReactNode {
  const [skipButtonsSeek, setSkipButtonsSeek] = useSetting('skipButtonsSeek');
  return (
    <SwitchRow
      icon={Headphones}
      title="Skip buttons jump"
      subtitle={`Headset and car buttons move one paragraph, or ${SEEK_STEP_SEC} s in an episode`}
      value={skipButtonsSeek}
      onChange={setSkipButtonsSeek}
    />
  );
}
