import type { ReactNode } from 'react';
import { useIsBuffering } from '../../hooks/useIsBuffering';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useRemainingTimeLabel } from '../../hooks/useRemainingTimeLabel';
import { joinMetadata } from '../../utils/formatting';
import { Text } from '../Text';

export function StatusLine({ sourceName }: { sourceName: string }): ReactNode {
  const errorMessage = usePlaybackState((state) => state.errorMessage);
  const remainingTimeLabel = useRemainingTimeLabel();
  const isBuffering = useIsBuffering();
  return (
    <Text variant="metadata" color={errorMessage ? 'error' : 'onSurfaceVariant'} numberOfLines={1}>
      {errorMessage ?? joinMetadata(sourceName, isBuffering ? 'Loading…' : remainingTimeLabel)}
    </Text>
  );
}
