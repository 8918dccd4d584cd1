import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../Banner';

export function PlaybackErrorBanner(): ReactNode {
  const { playback } = useServices();
  const errorMessage = usePlaybackState((state) => state.errorMessage);
  if (errorMessage === null) return null;
  const action = { label: 'Retry', onPress: playback.startPlayback };
  return <Banner icon={TriangleAlert} title={errorMessage} action={action} isError />;
}
