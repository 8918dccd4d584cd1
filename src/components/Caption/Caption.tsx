import type { ReactNode } from 'react';
import type { RichText } from '../../articles/blocks';
import { BlockText } from '../BlockText';
import { styles } from './Caption.styles';

/** The line under a photo, a player or a table. It renders nothing if `content` is empty. */
export function Caption({ content }: { content: RichText | undefined }): ReactNode {
  if (!content?.text) return null;
  return (
    <BlockText
      content={content}
      variant="secondary"
      color="onSurfaceVariant"
      style={styles.caption}
    />
  );
}
