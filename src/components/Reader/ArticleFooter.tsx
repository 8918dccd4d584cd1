import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Button } from '../Button';
import { Text } from '../Text';
import { useStyles } from './Reader.styles';
import { TextSkeleton } from './TextSkeleton';
import type { FullTextState } from './useFullText';

interface ArticleFooterProps {
  url: string | null;
  fullText: FullTextState;
  isEmpty: boolean;
}

/** Follows an incomplete text: a skeleton while the rest loads, or else a link to the original. */
export function ArticleFooter({ url, fullText, isEmpty }: ArticleFooterProps): ReactNode {
  const styles = useStyles();
  const openLink = useOpenLink();
  if (fullText.isFetching) return <TextSkeleton label="Loading the full text" />;
  if (!isEmpty && !fullText.hasFailed) return null;

  return (
    <View style={styles.footer}>
      {isEmpty && <Text color="onSurfaceVariant">Earshot has no text for this story.</Text>}
      {url !== null && (
        <Button
          variant="tonal"
          icon={ExternalLink}
          label="Open original"
          onPress={() => openLink(url)}
        />
      )}
    </View>
  );
}
