import type { ReactNode } from 'react';
import { Text } from '../Text';
import { TextSkeleton } from './TextSkeleton';

interface ArticleFooterProps {
  isFetching: boolean;
  isEmpty: boolean;
}

export function ArticleFooter({ isFetching, isEmpty }: ArticleFooterProps): ReactNode {
  if (isFetching) return <TextSkeleton label="Loading the full text" />;
  return isEmpty && <Text color="onSurfaceVariant">Earshot has no text for this story.</Text>;
}
