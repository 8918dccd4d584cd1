import type { ReactNode } from 'react';
import { useIsBuffering } from '../../hooks/useIsBuffering';
import { usePlayback } from '../../hooks/usePlayback';
import { type PlaybackState, selectRemainingSeconds } from '../../stores/playbackStore';
import { formatDuration, joinMetadata } from '../../utils/formatting';
import { Text } from '../Text';

function selectTimeLeftLabel(state: PlaybackState): string | null {
  return state.durationSec > 0 ? `${formatDuration(selectRemainingSeconds(state))} left` : null;
}

export function StatusLine({ sourceTitle }: { sourceTitle: string }): ReactNode {
  const errorMessage = usePlayback((state) => state.errorMessage);
  const timeLeftLabel = usePlayback(selectTimeLeftLabel);
  const isBuffering = useIsBuffering();
  return (
    <Text variant="metadata" color={errorMessage ? 'error' : 'onSurfaceVariant'} numberOfLines={1}>
      {errorMessage ?? joinMetadata(sourceTitle, isBuffering ? 'Loading…' : timeLeftLabel)}
    </Text>
  );
}
