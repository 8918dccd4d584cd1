import type { ReactNode } from 'react';
import { Text } from '../../components/Text';

/** Emphasizes the matches, which are the entries of `parts` at odd indexes. */
export function Snippet({ parts }: { parts: string[] }): ReactNode {
  return (
    <Text variant="secondary" color="onSurfaceVariant" numberOfLines={3}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="label" color="primary">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
