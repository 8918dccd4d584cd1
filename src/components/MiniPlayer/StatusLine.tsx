import type { ReactNode } from 'react';
import { useIsBuffering } from '../../hooks/useIsBuffering';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useTimeLeftLabel } from '../../hooks/useTimeLeftLabel';
import { joinMetadata } from '../../utils/formatting';
import { Text } from '../Text';

export function StatusLine({ sourceTitle }: { sourceTitle: string }): ReactNode {
  const errorMessage = usePlaybackState((state) => state.errorMessage);
  const timeLeftLabel = useTimeLeftLabel();
  const isBuffering = useIsBuffering();
  return (
    <Text variant="metadata" color={errorMessage ? 'error' : 'onSurfaceVariant'} numberOfLines={1}>
      {errorMessage ?? joinMetadata(sourceTitle, isBuffering ? 'Loading…' : timeLeftLabel)}
    </Text>
  );
}
