import type { ReactNode } from 'react';
import { usePlaybackStatus } from '../../hooks/usePlaybackStatus';
import { Text } from '../Text';

export function StatusLine({ sourceName }: { sourceName: string }): ReactNode {
  const { label, ...textProps } = usePlaybackStatus(sourceName);
  return (
    <Text variant="metadata" {...textProps}>
      {label}
    </Text>
  );
}
