import type { ReactNode } from 'react';
import { Text } from '../Text';
import { styles } from './Caption.styles';

/** The line under a photo, a player or a table. It renders nothing without `text`. */
export function Caption({ text }: { text: string | undefined }): ReactNode {
  if (!text) return null;
  return (
    <Text variant="secondary" color="onSurfaceVariant" style={styles.caption}>
      {text}
    </Text>
  );
}
