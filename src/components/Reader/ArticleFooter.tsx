import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useIsOnline } from '../../queries/useIsOnline';
import { Button } from '../Button';
import { Text } from '../Text';
import type { ArticleContentProps } from './articleContentProps';
import { useStyles } from './Reader.styles';
import { TextSkeleton } from './TextSkeleton';
import { TextSourceLine } from './TextSourceLine';

/** Follows an incomplete text: a skeleton while the rest loads, or else a link to the original. */
export function ArticleFooter(props: ArticleContentProps): ReactNode {
  const {
    article: { url, videoOnly },
    document,
    fullText,
  } = props;
  const styles = useStyles();
  const openLink = useOpenLink();
  const isOnline = useIsOnline();
  const isEmpty = document.blocks.length === 0;
  if (fullText.isFetching) return <TextSkeleton label="Loading the full text" />;
  if (!isEmpty && !fullText.hasFailed)
    return url !== null && !videoOnly && <TextSourceLine {...props} />;
  if (fullText.hasFailed && !isOnline) {
    return <Text color="onSurfaceVariant">The full text loads when you’re back online.</Text>;
  }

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
