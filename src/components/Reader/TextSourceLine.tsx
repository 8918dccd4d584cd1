import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { getDisplayHost } from '../../utils/urls';
import { Text } from '../Text';
import { TextLink } from '../TextLink';
import type { ArticleContentProps } from './articleContentProps';
import { useStyles } from './Reader.styles';

function describeText({ content, feed, isPreview, url }: ArticleDetail): string {
  if (content.fullHtml === null) return 'Text from the feed';
  const host = url && getDisplayHost(url);
  const isOwnSite =
    feed.kind === 'manual' || !feed.siteUrl || getDisplayHost(feed.siteUrl) === host;
  return `${isPreview ? 'Preview' : 'Full text'} from ${isOwnSite ? 'the site' : host}`;
}

/** Says which of an article's two texts is shown, and switches to the other. */
export function TextSourceLine({
  article,
  fullText: { switchAction },
}: ArticleContentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.textSource}>
      <Text variant="secondary" color="onSurfaceVariant">
        {describeText(article)}
        {switchAction && ' ·'}
      </Text>
      {switchAction && <TextLink {...switchAction} />}
    </View>
  );
}
