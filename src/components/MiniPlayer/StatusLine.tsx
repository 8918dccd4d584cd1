import type { ReactNode } from 'react';
import { useIsBuffering } from '../../hooks/useIsBuffering';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useRemainingTimeLabel } from '../../hooks/useRemainingTimeLabel';
import { selectIsWaiting } from '../../playback/playbackStore';
import { joinMetadata } from '../../utils/formatting';
import { Text } from '../Text';

export function StatusLine({ sourceName }: { sourceName: string }): ReactNode {
  const isWaiting = usePlaybackState(selectIsWaiting);
  const errorMessage = usePlaybackState((state) => (isWaiting ? null : state.errorMessage));
  const remainingTimeLabel = useRemainingTimeLabel();
  const isBuffering = useIsBuffering();
  const status = isWaiting
    ? 'Waiting for a connection…'
    : joinMetadata(sourceName, isBuffering ? 'Loading…' : remainingTimeLabel);
  return (
    <Text variant="metadata" color={errorMessage ? 'error' : 'onSurfaceVariant'} numberOfLines={1}>
      {errorMessage ?? status}
    </Text>
  );
}
