import Pause from 'lucide-react-native/icons/pause';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { selectIsPlaying } from '../../playback/playbackStore';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { playback } = useServices();
  const isPlaying = usePlaybackState(selectIsPlaying);
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Earshot couldn’t show this screen. Your library hasn’t changed."
        action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
      >
        {isPlaying && (
          <Button
            variant="text"
            icon={Pause}
            label="Pause audio"
            onPress={playback.pausePlayback}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
