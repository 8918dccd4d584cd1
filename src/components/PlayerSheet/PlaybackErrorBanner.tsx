import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { selectIsWaiting } from '../../playback/playbackStore';
import { Banner } from '../Banner';

export function PlaybackErrorBanner(): ReactNode {
  const { playback } = useServices();
  const errorMessage = usePlaybackState((state) => state.errorMessage);
  const isWaiting = usePlaybackState(selectIsWaiting);
  if (errorMessage === null) return null;
  const action = { label: 'Retry', onPress: playback.startPlayback };
  if (isWaiting) {
    return (
      <Banner
        icon={CloudOff}
        title="Waiting for a connection"
        detail={errorMessage}
        action={action}
      />
    );
  }
  return <Banner icon={TriangleAlert} title={errorMessage} action={action} isError />;
}
